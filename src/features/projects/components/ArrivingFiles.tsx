import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import type { OutsideFile } from '../../../shared/application/ports/FileStore';
import { INCOMING_FILES } from '../../../shared/application/ports/IncomingFiles';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import type { Project } from '../../../shared/domain/entities';
import { counted } from '../../../shared/domain/words';
import { useService } from '../../../shared/ui/hooks/useServices';
import { Menu, showFailure, showToast } from '../../../shared/ui/kit';
import { isProjectFile, useProjectFile } from '../../backup';
import { isPriceList, usePriceImport } from '../../prices';
import { usePlanImport } from '../../sheets';
import { readRecentWork } from '../application/recentWork';

/** Takes files that are dropped on the window or opened from another app while its screen is in view. */
export function ArrivingFiles({ projectId }: { projectId: string | null }) {
  const incoming = useService(INCOMING_FILES);
  const saves = useService(SAVE_QUEUE);
  const planImport = usePlanImport();
  const projectFile = useProjectFile();
  const importPrices = usePriceImport();
  const isInView = useIsFocused();
  const [undecided, setUndecided] = useState<{
    plans: OutsideFile[];
    projects: readonly Project[];
  } | null>(null);

  const receive = useEffectEvent(async (files: OutsideFile[]) => {
    if (files.length > 0 && files.every(isPriceList)) {
      importPrices(files[0]);
      if (files.length > 1) {
        showToast('Price lists are imported one at a time. This is the first.');
      }
      return;
    }
    const plans = files.filter(file => !isProjectFile(file));
    if (plans.length > 0) {
      const projects =
        incoming.arriveBy === 'drop'
          ? []
          : (await readRecentWork(saves)).projects;
      if (projects.length > 0) {
        setUndecided(waiting => ({
          plans: [...(waiting?.plans ?? []), ...plans],
          projects,
        }));
      } else {
        await planImport.bringIn(plans, projectId);
      }
    }
    for (const file of files.filter(isProjectFile)) {
      await projectFile.open(file);
    }
  });

  useEffect(
    () =>
      isInView
        ? incoming.subscribe(files => receive(files).catch(showFailure))
        : undefined,
    [incoming, isInView],
  );

  return (
    <>
      {undecided && (
        <Menu
          title={`Add ${undecided.plans.length === 1 ? `“${undecided.plans[0].name}”` : counted(undecided.plans.length, 'file')} to`}
          onClose={() => setUndecided(null)}
          entries={[
            {
              title: 'A new project',
              icon: Plus,
              onPress: () => planImport.bringIn(undecided.plans, null),
            },
            ...undecided.projects.map(({ id, name, sheetCount }) => ({
              title: name,
              detail: counted(sheetCount, 'sheet'),
              onPress: () => planImport.bringIn(undecided.plans, id),
            })),
          ]}
        />
      )}
      {planImport.dialogs}
      {projectFile.dialogs}
    </>
  );
}
