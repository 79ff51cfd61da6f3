import { filesOf } from '../../../shared/application/copyOfJob';
import { DESK } from '../../../shared/application/Desk';
import {
  EXPORTS_FOLDER,
  FILE_STORE,
  projectFolder,
  PROJECTS_FOLDER,
  SCRATCH_FOLDER,
} from '../../../shared/application/ports/FileStore';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import type { Services } from '../../../shared/application/token';

/** Removes working files. The next start-up takes any that will not go, so a failure here hides nothing else. */
export async function discard(
  services: Services,
  ...paths: string[]
): Promise<void> {
  await Promise.allSettled(
    paths.map(path => services.get(FILE_STORE).remove(path)),
  );
}

async function removeStrays(
  services: Services,
  projectId: string,
  names: readonly string[],
): Promise<void> {
  const saves = services.get(SAVE_QUEUE);
  const [project, stored] = await Promise.all([
    saves.get('projects', projectId),
    saves.list('sheets', projectId),
  ]);
  if (saves.state !== 'saved') {
    return;
  }
  const folder = projectFolder(projectId);
  const undoable = services
    .get(DESK)
    .remembered.flatMap(change =>
      change.collection === 'sheets'
        ? [change.before ?? [], change.after ?? []].flat()
        : [],
    );
  const wanted = new Set(filesOf({ sheets: [...stored, ...undoable] }));
  const strays = names
    .map(name => `${folder}/${name}`)
    .filter(path => !wanted.has(path));
  await discard(services, ...(project ? strays : [folder]));
}

/**
 * Removes what earlier runs left behind: working files, half-done imports, and the plans of deleted
 * sheets. It resolves once it has listed what is there, and no file made after that is touched; the
 * removal goes on behind the screens until `done`. If any record fails to load, it stops.
 */
export async function tidyFiles(
  services: Services,
): Promise<{ done: Promise<void> }> {
  const list = (folder: string) =>
    services
      .get(FILE_STORE)
      .list(folder)
      .catch((): string[] => []);
  const pathsIn = async (folder: string) =>
    (await list(folder)).map(name => `${folder}/${name}`);
  const [isInUse, scratch, exported, projects] = await Promise.all([
    // A database with no trades has never been used, so it cannot say which plans are wanted.
    services
      .get(SAVE_QUEUE)
      .list('trades')
      .then(
        trades => trades.length > 0,
        () => false,
      ),
    pathsIn(SCRATCH_FOLDER),
    pathsIn(EXPORTS_FOLDER),
    list(PROJECTS_FOLDER).then(ids =>
      Promise.all(
        ids.map(async id => ({ id, names: await list(projectFolder(id)) })),
      ),
    ),
  ]);
  const remove = async () => {
    await discard(services, ...scratch, ...exported);
    for (const { id, names } of isInUse ? projects : []) {
      await removeStrays(services, id, names);
    }
  };
  return { done: remove().catch(() => undefined) };
}
