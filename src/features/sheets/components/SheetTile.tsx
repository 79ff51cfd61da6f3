import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileImage from 'lucide-react-native/icons/file-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';
import type { Sheet } from '../../../shared/domain/entities';
import { scaleName } from '../../../shared/domain/scales';
import { StoredPicture } from '../../../shared/ui/job/StoredPicture';
import {
  Badge,
  Icon,
  IconButton,
  onSpace,
  Tappable,
  Text,
  Tick,
} from '../../../shared/ui/kit';
import { useSheetTile } from '../hooks/useSheetTile';

type BadgeProps = ComponentProps<typeof Badge>;

function badgesOf(sheet: Sheet, isMeasured: boolean): BadgeProps[] {
  const hasScale = sheet.scaleUnitsPerPx !== null;
  const isReference = !sheet.needsMeasurement;
  const badges: (BadgeProps | false)[] = [
    {
      label: scaleName(sheet),
      look:
        hasScale && sheet.scaleChecked
          ? 'good'
          : isReference || hasScale
            ? 'quiet'
            : 'warning',
    },
    hasScale && !sheet.scaleChecked && { label: 'Unchecked', look: 'warning' },
    isMeasured && { label: 'Measured', look: 'good' },
    isReference
      ? { label: 'Reference' }
      : !isMeasured && { label: 'Not measured' },
    sheet.superseded.length > 0 && { label: 'Revised' },
    sheet.repeats > 1 && {
      label: `Repeats × ${sheet.repeats}`,
      look: 'selected',
    },
  ];
  return badges.filter(badge => badge !== false);
}

interface Props {
  sheetId: string;
  /** Undefined unless many sheets are being selected. */
  isSelected?: boolean;
  onPress(sheetId: string): void;
  onLongPress(sheetId: string): void;
  onOptions(sheetId: string): void;
}

function Tile({ sheetId, isSelected, onPress, onLongPress, onOptions }: Props) {
  const { sheet, isMeasured, hasNoPreview } = useSheetTile(sheetId);
  if (!sheet) {
    return null;
  }
  const badges = badgesOf(sheet, isMeasured);
  const press = () => onPress(sheetId);
  const isSelecting = isSelected !== undefined;
  return (
    <View testID="sheet-tile" className="grow">
      <Tappable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={sheet.name}
        accessibilityHint={badges.map(({ label }) => label).join(', ')}
        className={`grow overflow-hidden rounded-2xl border ${isSelected ? 'border-primary bg-selected' : 'border-line bg-card'}`}
        onPress={press}
        onLongPress={() => onLongPress(sheetId)}
        {...(isSelecting && onSpace(press))}
      >
        <View className="aspect-[3/2] border-b border-line">
          {sheet.thumbnailUri ? (
            <StoredPicture path={sheet.thumbnailUri} className="flex-1" />
          ) : (
            <View className="flex-1 items-center justify-center gap-1 bg-quiet">
              <Icon
                glyph={hasNoPreview ? ImageOff : FileImage}
                tone="soft"
                size={24}
              />
              {hasNoPreview && (
                <Text variant="caption" tone="on-quiet">
                  No preview
                </Text>
              )}
            </View>
          )}
        </View>
        <View className="gap-2 p-3">
          <Text weight="semibold" numberOfLines={2}>
            {sheet.name}
          </Text>
          <View className="flex-row flex-wrap gap-1">
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </View>
        {isSelecting && (
          <View className="absolute right-2.5 top-2.5">
            <Tick value={isSelected} />
          </View>
        )}
      </Tappable>
      {!isSelecting && (
        <View className="absolute right-0 top-0">
          <View className="absolute inset-1.5 rounded-full border border-line bg-card" />
          <IconButton
            label={`Options for ${sheet.name}`}
            icon={Ellipsis}
            onPress={() => onOptions(sheetId)}
          />
        </View>
      )}
    </View>
  );
}

export const SheetTile = memo(Tile);
