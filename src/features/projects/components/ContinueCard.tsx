import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { StoredPicture } from '../../../shared/ui/job/StoredPicture';
import { Card, Icon, Tappable, Text } from '../../../shared/ui/kit';
import { onDemand } from '../../../shared/ui/onDemand';
import { useIsWide } from '../../../shared/ui/theme';
import type { LastWork } from '../application/recentWork';
import { useLastEdited } from '../hooks/useRecentWork';

const SheetSketch = onDemand(() => import('./SheetSketch'), null);

export function ContinueCard({
  last: { project, place, sheet },
  onPress,
}: {
  last: LastWork;
  onPress(): void;
}) {
  const isWide = useIsWide();
  const where =
    sheet?.name ??
    (place === 'field'
      ? 'Field measurements'
      : place === 'budget'
        ? 'Quick budget'
        : 'Sheets');
  return (
    <Card>
      <Tappable
        aria-label="Continue"
        accessibilityHint={`${project.name}, ${where}`}
        className="rounded-2xl"
        onPress={onPress}
      >
        {sheet && (
          <View className="border-b border-line">
            <StoredPicture
              path={sheet.thumbnailUri}
              fit="cover"
              className={isWide ? 'h-60' : 'h-36'}
            />
            <SheetSketch sheet={sheet} editedAt={project.updatedAt} />
          </View>
        )}
        <View className="flex-row items-center gap-3 p-4">
          <View className="flex-1 gap-0.5">
            <Text variant="label" tone="primary">
              Continue
            </Text>
            <Text variant="heading" numberOfLines={2}>
              {project.name}
            </Text>
            <Text tone="soft" numberOfLines={2}>
              {where} · {useLastEdited(project)}
            </Text>
          </View>
          <Icon glyph={ArrowRight} tone="primary" size={22} />
        </View>
      </Tappable>
    </Card>
  );
}
