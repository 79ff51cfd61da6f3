import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { OutsideFile } from '../../../shared/application/ports/FileStore';
import { PICKERS } from '../../../shared/application/ports/Pickers';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import { SETTINGS_BOOK } from '../../../shared/application/SettingsBook';
import type { Services } from '../../../shared/application/token';
import { SETTINGS_ID, type Settings } from '../../../shared/domain/entities';
import { counted } from '../../../shared/domain/words';
import { CACHED } from '../../../shared/ui/cached';
import { useServices } from '../../../shared/ui/hooks/useServices';
import { ask, showFailure, showToast } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { useFileWork } from './useFileWork';

interface ProjectFile {
  /** True once the file is with the user. */
  save(projectId: string): Promise<boolean>;
  /** Asks for a file unless one is given. */
  open(file?: OutsideFile): Promise<void>;
  readonly dialogs: ReactNode;
}

/** A device with no settings of its own takes the backup's without being asked. */
async function offerSettings(
  services: Services,
  settings: Settings,
): Promise<void> {
  const own = await services.get(SAVE_QUEUE).get('settings', SETTINGS_ID);
  const theirs = { ...settings, lastBackupAt: own?.lastBackupAt ?? null };
  if (JSON.stringify(theirs) === JSON.stringify(own)) {
    return;
  }
  const isWanted =
    !own ||
    (await ask({
      title: "Use the backup's settings too?",
      message:
        'They would replace the company details and the defaults for new projects on this device. No bid changes.',
      answers: [
        { label: 'Keep mine', value: false },
        { label: "Use the backup's", value: true, look: 'primary' },
      ],
    }));
  if (isWanted) {
    services.get(SETTINGS_BOOK).change(theirs);
  }
}

export function useProjectFile(): ProjectFile {
  const services = useServices();
  const routes = useRoutes();
  const cache = useQueryClient();
  const { watched, handOver, dialogs } = useFileWork();

  async function bringIn(given?: OutsideFile) {
    const file =
      given ?? (await services.get(PICKERS).pickFiles('projectFile'))[0];
    if (!file) {
      return;
    }
    const { projects, settings } = await watched(
      'Opening project file',
      file.name,
      async watch => {
        const { openProjectFile } =
          await import('../application/openProjectFile');
        return openProjectFile(services, file, watch);
      },
    );
    [CACHED.recentWork, CACHED.ownKits, CACHED.prices, CACHED.space].forEach(
      queryKey => cache.invalidateQueries({ queryKey }),
    );
    if (settings) {
      await offerSettings(services, settings);
    }
    if (settings || projects.length !== 1) {
      showToast(`Restored ${counted(projects.length, 'project')}`);
    } else {
      const params = {
        projectId: projects[0].id,
        screen: projects[0].sheetCount > 0 ? 'Sheets' : 'Takeoff',
      };
      routes.reset({
        index: 1,
        routes: [{ name: 'Start' }, { name: 'Project', params }],
      });
    }
  }

  return {
    save: projectId =>
      handOver('Saving project file', ({ packProject }, watch) =>
        packProject(services, projectId, watch),
      ),
    open: file => bringIn(file).catch(showFailure),
    dialogs,
  };
}
