import type { Project } from '../../../shared/domain/entities';
import { updated } from '../../../shared/domain/job/changes';
import { useEdit } from '../../../shared/ui/hooks/useJob';

/** Changes fields of the open project as it is at that moment, in one undo step. */
export function useProjectEdit() {
  const edit = useEdit();
  return (
    label: string,
    fieldsFor: (project: Project) => Partial<Project>,
    toast?: string,
  ) =>
    edit(
      label,
      ({ project }) => [updated('projects', project, fieldsFor(project))],
      toast,
    );
}
