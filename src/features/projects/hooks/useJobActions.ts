import { useMutation, useQueryClient } from '@tanstack/react-query';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import { readJob } from '../../../shared/application/storedJobs';
import type { Project } from '../../../shared/domain/entities';
import { updated } from '../../../shared/domain/job/changes';
import { counted, listed } from '../../../shared/domain/words';
import { CACHED } from '../../../shared/ui/cached';
import { useDesk } from '../../../shared/ui/hooks/useJob';
import { useServices } from '../../../shared/ui/hooks/useServices';
import { ask, showFailure, showToast } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { discardJob } from '../application/discardJob';
import { duplicateJob } from '../application/duplicateJob';

/** What can be done to a project from the list. `saveFile` gives whether the file went out. */
export function useJobActions(
  saveFile: (projectId: string) => Promise<boolean>,
) {
  const services = useServices();
  const desk = useDesk();
  const routes = useRoutes();
  const cache = useQueryClient();
  const { mutate: run } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: showFailure,
    onSettled: () => cache.invalidateQueries({ queryKey: CACHED.recentWork }),
  });

  async function confirmDeleting(
    project: Project,
    isFileSent = false,
  ): Promise<boolean> {
    const { sheets, lineItems, measurements } = await readJob(
      services.get(SAVE_QUEUE),
      project.id,
    );
    const going = listed([
      counted(sheets.length, 'sheet'),
      counted(lineItems.length, 'item'),
      counted(measurements.length, 'measurement'),
    ]);
    const answer = await ask({
      title: `Delete “${project.name}”?`,
      message: `Its ${going} go with it. This cannot be undone${isFileSent ? ', so check first that you have its file' : ''}.`,
      answers: [
        { label: 'Save its file first', value: 'save' },
        { label: 'Delete', value: 'delete', look: 'danger' },
      ],
    });
    // The app cannot see whether a shared file arrived, so the user says when it is safe to go on.
    return answer === 'save'
      ? (await saveFile(project.id)) && confirmDeleting(project, true)
      : answer === 'delete';
  }

  return {
    saveFile,
    showDetails: (project: Project) =>
      routes.navigate('Details', { projectId: project.id }),
    rename: (project: Project, name: string) =>
      run(async () => {
        await desk.openProject(project.id);
        desk.edit('Rename project', [updated('projects', project, { name })]);
      }),
    duplicate: (project: Project) =>
      run(async () => {
        showToast(`Copying “${project.name}”…`);
        showToast(`Made “${(await duplicateJob(services, project.id)).name}”`);
      }),
    remove: (project: Project) =>
      run(async () => {
        if (await confirmDeleting(project)) {
          await discardJob(services, project.id);
        }
      }),
  };
}

export type JobActions = ReturnType<typeof useJobActions>;
