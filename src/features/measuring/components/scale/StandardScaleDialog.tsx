import { useState } from 'react';
import { View } from 'react-native';
import {
  scaleAt,
  scaleName,
  STANDARD_SCALES,
  type StandardScale,
} from '../../../../shared/domain/scales';
import { useEdit, useJob } from '../../../../shared/ui/hooks/useJob';
import {
  askFirst,
  Chip,
  Dialog,
  Segmented,
  Text,
} from '../../../../shared/ui/kit';
import { giveScale } from '../../application/setScale';
import { useScaleEffect } from '../../hooks/useKnownDistance';
import { useOpenSheet } from '../../hooks/useOpenSheet';

const FAMILIES = [...new Set(STANDARD_SCALES.map(({ family }) => family))].map(
  value => ({ value, label: value }),
);

export function StandardScaleDialog({ onClose }: { onClose(): void }) {
  const { sheet } = useOpenSheet();
  const edit = useEdit();
  const effectOf = useScaleEffect();
  const isMetric = useJob(job => job.project.unitSystem === 'metric');
  const [family, setFamily] = useState<StandardScale['family']>(
    isMetric ? 'Metric' : 'Architectural',
  );

  const pick = async (scale: StandardScale) => {
    const effect = effectOf(scaleAt(scale));
    const isAgreed =
      !effect ||
      (await askFirst({
        title: `Change the scale to ${scale.name}?`,
        message: `This changes what is measured here: ${effect}.`,
        action: 'Change scale',
      }));
    if (
      isAgreed &&
      edit('Set scale', () => giveScale([sheet], scaleAt(scale)))
    ) {
      onClose();
    }
  };

  return (
    <Dialog title="Standard scale" onClose={onClose}>
      <Segmented
        label="Kind of scale"
        hideLabel
        options={FAMILIES}
        value={family}
        onChange={setFamily}
      />
      <View className="min-h-44 flex-row flex-wrap content-start gap-x-2">
        {STANDARD_SCALES.filter(scale => scale.family === family).map(scale => (
          <Chip
            key={scale.name}
            label={scale.name}
            selected={scale.name === scaleName(sheet)}
            onPress={() => pick(scale)}
          />
        ))}
      </View>
      <Text tone="soft">
        Pick the scale that the plan prints. You then check it on one dimension,
        since prints are often reduced.
      </Text>
    </Dialog>
  );
}
