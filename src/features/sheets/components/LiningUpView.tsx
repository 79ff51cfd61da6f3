import { Path } from 'react-native-svg';
import type { Measurement, Sheet } from '../../../shared/domain/entities';
import { markerPath } from '../../../shared/domain/markup/paths';
import { BoardLayer, INK, toScreen } from '../../../shared/ui/board';
import { usePointerWords } from '../../../shared/ui/hooks/usePointerWords';
import { Button, Text } from '../../../shared/ui/kit';
import type { LiningUp } from '../hooks/useLiningUp';
import { Outlines, RevisionBoard } from './RevisionBoard';
import { RevisionLayout } from './RevisionLayout';

const pinPath = ({ x, y }: { x: number; y: number }) =>
  `${markerPath('circle', [x, y], 10)}M${x - 16} ${y}h32M${x} ${y - 16}v32`;

interface Props extends Pick<Sheet, 'turn'> {
  step: LiningUp;
  measurements: readonly Measurement[];
}

export function LiningUpView({ step, measurements, turn }: Props) {
  const worded = usePointerWords();
  const board = (
    <RevisionBoard
      key={String(step.isOnOld)}
      drawing={step.drawing}
      turn={turn}
      isAiming
      hands={{ onTap: (tap, isRepeat) => !isRepeat && step.place(tap) }}
    >
      {view => {
        const pins = step.pins
          .map(pin => pinPath(toScreen(view, pin)))
          .join('');
        return (
          <>
            {step.isOnOld && (
              <Outlines view={view} measurements={measurements} />
            )}
            <BoardLayer view={view}>
              <Path d={pins} fill="none" stroke={INK.paper} strokeWidth={5} />
              <Path d={pins} fill="none" stroke={INK.guide} strokeWidth={2} />
            </BoardLayer>
          </>
        );
      }}
    </RevisionBoard>
  );
  const actions = (
    <>
      <Button
        label="Cancel"
        className="grow"
        disabled={step.isMatching}
        onPress={step.cancel}
      />
      {step.takeBack && (
        <Button
          label="Take back point"
          className="grow"
          disabled={step.isMatching}
          onPress={step.takeBack}
        />
      )}
    </>
  );
  return (
    <RevisionLayout board={board} actions={actions}>
      <Text variant="label">{step.title}</Text>
      <Text variant="row" aria-live="polite" className="min-h-12">
        {worded(step.prompt)}
      </Text>
      <Text tone={step.isTooClose ? 'danger' : 'soft'} aria-live="polite">
        {step.isTooClose
          ? 'That is too close to the first point.'
          : 'Zoom in to place it closely.'}
      </Text>
    </RevisionLayout>
  );
}
