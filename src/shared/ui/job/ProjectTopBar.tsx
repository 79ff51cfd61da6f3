import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useDesk, useJob } from '../hooks/useJob';
import { useNotation, useWatched } from '../hooks/useServices';
import { IconButton, TopBar } from '../kit';
import { useRoutes } from '../routes';
import { useIsNarrow, useIsWide } from '../theme';

/** `compact` shows nothing until there is a history, to leave a phone's title its room. */
export function UndoRedo({
  compact,
  instead,
}: {
  compact?: boolean;
  /** Work in hand that Undo takes back before any edit. */
  instead?(): void;
}) {
  const desk = useDesk();
  const [canUndo, canRedo] = useWatched(desk, () => [
    !!desk.lastStep,
    !!desk.nextStep,
  ]);
  return compact && !canUndo && !canRedo ? null : (
    <View className="flex-row">
      <IconButton
        label="Undo"
        icon={Undo2}
        disabled={!canUndo && !instead}
        onPress={instead ?? (() => desk.undo())}
      />
      <IconButton
        label="Redo"
        icon={Redo2}
        disabled={!canRedo}
        onPress={() => desk.redo()}
      />
    </View>
  );
}

/** The bid total as text, on its own so that nothing around it renders again when it moves. */
export function BidTotalText({ prefix = '' }: { prefix?: string }) {
  const notation = useNotation();
  return useJob(
    job => prefix + notation.money(job.bid.total, job.project.currency),
  );
}

/** The head of the Sheets, Takeoff and Bid tabs. Its children are the tab's own actions. */
export function ProjectTopBar({ children }: PropsWithChildren) {
  const routes = useRoutes();
  const [projectId, name] = useJob(({ project }) => [project.id, project.name]);
  return (
    <TopBar
      title={name}
      subtitle={<BidTotalText prefix={useIsNarrow() ? '' : 'Bid total '} />}
      width="table"
      titleAction={{
        label: 'Project details',
        onPress: () => routes.navigate('Details', { projectId }),
      }}
      onBack={() => routes.popTo('Start')}
    >
      <UndoRedo compact={!useIsWide()} />
      {children}
    </TopBar>
  );
}
