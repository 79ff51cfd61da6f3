import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import type { Project } from '../../../shared/domain/entities';
import { counted } from '../../../shared/domain/words';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import {
  Card,
  IconButton,
  Menu,
  NameDialog,
  Tappable,
  Text,
} from '../../../shared/ui/kit';
import type { JobActions } from '../hooks/useJobActions';
import { useLastEdited } from '../hooks/useRecentWork';

export function RecentJob({
  project,
  actions,
  onOpen,
}: {
  project: Project;
  actions: JobActions;
  onOpen(): void;
}) {
  const [showing, show] = useState<'menu' | 'rename' | null>(null);
  const total = useNotation().money(project.total, project.currency);
  const facts = `${counted(project.sheetCount, 'sheet')} · ${useLastEdited(project)}`;
  const close = () => show(null);
  return (
    <Card className="flex-row items-center pr-1">
      <Tappable
        aria-label={project.name}
        accessibilityHint={`${facts}, ${total}`}
        onPress={onOpen}
        className="flex-1 flex-row items-center gap-3 py-4 pl-4"
      >
        <View className="flex-1">
          <Text variant="row" numberOfLines={2}>
            {project.name}
          </Text>
          <Text tone="soft">{facts}</Text>
        </View>
        <Text variant="row" figures>
          {total}
        </Text>
      </Tappable>
      <IconButton
        label={`Options for ${project.name}`}
        icon={Ellipsis}
        tone="soft"
        onPress={() => show('menu')}
      />
      {showing === 'menu' && (
        <Menu
          title={project.name}
          onClose={close}
          entries={[
            { title: 'Rename', icon: Pencil, onPress: () => show('rename') },
            {
              title: 'Project details',
              detail: 'Client, units and currency',
              icon: SlidersHorizontal,
              onPress: () => actions.showDetails(project),
            },
            {
              title: 'Duplicate',
              icon: Copy,
              onPress: () => actions.duplicate(project),
            },
            {
              title: 'Save project file',
              detail: 'A backup, or for another device',
              icon: FileArchive,
              onPress: () => actions.saveFile(project.id),
            },
            {
              title: 'Delete',
              icon: Trash,
              danger: true,
              onPress: () => actions.remove(project),
            },
          ]}
        />
      )}
      {showing === 'rename' && (
        <NameDialog
          title="Rename project"
          name={project.name}
          onSave={name => actions.rename(project, name)}
          onClose={close}
        />
      )}
    </Card>
  );
}
