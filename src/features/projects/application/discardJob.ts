import { DESK } from '../../../shared/application/Desk';
import { PLAN_SHELF } from '../../../shared/application/PlanShelf';
import {
  FILE_STORE,
  projectFolder,
} from '../../../shared/application/ports/FileStore';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import type { Services } from '../../../shared/application/token';
import { StorageFullError } from '../../../shared/domain/errors';

/** Deletes a project and its plans, also on a full disk. */
export async function discardJob(
  services: Services,
  projectId: string,
): Promise<void> {
  const [desk, saves] = [services.get(DESK), services.get(SAVE_QUEUE)];
  const removeFiles = () =>
    services.get(FILE_STORE).remove(projectFolder(projectId));
  if (desk.projectId === projectId) {
    desk.close();
  }
  await services.get(PLAN_SHELF).close(projectFolder(projectId));
  try {
    await saves.removeProject(projectId);
  } catch (error) {
    if (!(error instanceof StorageFullError)) {
      throw error;
    }
    // Even deleting records needs room for the journal, which the plans can make.
    await removeFiles();
    await saves.removeProject(projectId);
  }
  await removeFiles();
  await saves.retry();
}
