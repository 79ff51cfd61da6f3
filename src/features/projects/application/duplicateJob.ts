import {
  copyOfJob,
  filesOf,
  pathInProject,
} from '../../../shared/application/copyOfJob';
import {
  FILE_STORE,
  projectFolder,
} from '../../../shared/application/ports/FileStore';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import { readJob, writesForJob } from '../../../shared/application/storedJobs';
import type { Services } from '../../../shared/application/token';
import { timestamp, type Project } from '../../../shared/domain/entities';

/** Copies a project with its own plan files, whole or not at all. */
export async function duplicateJob(
  services: Services,
  projectId: string,
): Promise<Project> {
  const [saves, files] = [services.get(SAVE_QUEUE), services.get(FILE_STORE)];
  const original = await readJob(saves, projectId);
  const copy = copyOfJob(original);
  const now = timestamp();
  const project = {
    ...copy.project,
    name: `${original.project.name} (copy)`,
    isDemo: false,
    createdAt: now,
    updatedAt: now,
  };
  try {
    for (const path of filesOf(original)) {
      // A missing plan must not hold the quantities back.
      if ((await files.size(path)) !== null) {
        await files.copy(path, pathInProject(path, project.id));
      }
    }
    await saves.saveOrFail(writesForJob({ ...copy, project }));
    return project;
  } catch (error) {
    await files.remove(projectFolder(project.id));
    throw error;
  }
}
