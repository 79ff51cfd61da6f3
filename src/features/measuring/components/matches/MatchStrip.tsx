import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { FlatList, View } from 'react-native';
import { INK, Picture } from '../../../../shared/ui/board';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import {
  Icon,
  IconButton,
  onSpace,
  Tappable,
  Text,
} from '../../../../shared/ui/kit';
import type { Proposal } from '../../domain/proposals';
import { useCutting } from '../../hooks/useCutting';
import { useOpenSheet } from '../../hooks/useOpenSheet';
import { Floating } from '../Floating';

/** A thumbnail shows this many times the symbol's width, which takes in its label. */
const SURROUNDINGS = 1.6;
const WHY_NOT = { sure: 'Left out', doubtful: 'Not sure', legend: 'Legend' };

function Thumbnail({
  proposal: { sheetId, centre, verdict, isOn, sentTo },
  number,
  radius,
  onTap,
}: {
  proposal: Proposal;
  number: number;
  radius: number;
  onTap(): void;
}) {
  const uri = useCutting(sheetId, centre, SURROUNDINGS * radius);
  const isHere = useOpenSheet().sheet.id === sheetId;
  const caption = useJob(
    job =>
      job.item(sentTo ?? '')?.name ??
      (isHere
        ? isOn
          ? 'Counted'
          : WHY_NOT[verdict]
        : job.sheet(sheetId)?.name),
  );
  return (
    <Tappable
      role="checkbox"
      aria-checked={isOn}
      aria-label={`Match ${number}: ${caption}`}
      className="w-[72px] gap-0.5"
      onPress={onTap}
      {...onSpace(onTap)}
    >
      <View
        className={`h-[72px] overflow-hidden rounded-xl border-2 ${isOn ? 'border-primary' : 'border-line'}`}
        style={{ backgroundColor: INK.paper }}
      >
        {uri && <Picture uri={uri} width={68} height={68} />}
        {isOn && (
          <View className="absolute right-0 top-0 rounded-bl-lg bg-primary p-0.5">
            <Icon glyph={Check} tone="on-primary" size={14} />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        tone={sentTo ? 'primary' : 'soft'}
        numberOfLines={1}
        className="text-center"
      >
        {caption}
      </Text>
    </Tappable>
  );
}

export function MatchStrip({
  title,
  proposals,
  radius,
  onTap,
  onClose,
}: {
  title: string;
  proposals: readonly Proposal[];
  radius: number;
  onTap(proposal: Proposal): void;
  onClose(): void;
}) {
  return (
    <Floating className="w-full max-w-[760px] pb-2">
      <View className="flex-row items-center pl-3">
        <Text weight="semibold" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        <IconButton
          label="Hide thumbnails"
          icon={ChevronDown}
          tone="soft"
          onPress={onClose}
        />
      </View>
      <FlatList
        horizontal
        data={proposals}
        keyExtractor={({ sheetId, centre }) => `${sheetId} ${centre}`}
        windowSize={3}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 12 }}
        renderItem={({ item, index }) => (
          <Thumbnail
            proposal={item}
            number={index + 1}
            radius={radius}
            onTap={() => onTap(item)}
          />
        )}
      />
    </Floating>
  );
}
