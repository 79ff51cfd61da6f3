import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { PLAN_PICTURES } from '../../../shared/application/PlanPictures';
import { PLAN_RENDERER } from '../../../shared/application/ports/PlanRenderer';
import { newProject, type Project } from '../../../shared/domain/entities';
import { useDesk } from '../../../shared/ui/hooks/useJob';
import { useServices, useSettings } from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';
import { useRoutes, type ProjectTabs } from '../../../shared/ui/routes';
import { useProjectFile } from '../../backup';
import { DEMO } from '../../demo';
import { usePlanImport } from '../../sheets';
import type { LastWork } from '../application/recentWork';
import { useRecentWork } from './useRecentWork';

/** How a new project's work begins. */
export type Beginning = 'plan' | 'field' | 'budget';

export type JobParticulars = Pick<
  Project,
  'name' | 'client' | 'unitSystem' | 'currency'
>;

export function useStart() {
  const routes = useRoutes();
  const services = useServices();
  const desk = useDesk();
  const settings = useSettings();
  const planImport = usePlanImport();
  const projectFile = useProjectFile();
  const [beginning, begin] = useState<Beginning | null>(null);
  const recent = useRecentWork();

  // Nearly every visit leads to a plan, and the user takes a moment to choose which.
  useEffect(() => {
    if (recent.isSuccess) {
      services.get(PLAN_RENDERER).warmUp?.();
    }
  }, [recent.isSuccess, services]);
  const lastSheet = recent.data?.last?.sheet;
  useEffect(() => {
    if (lastSheet) {
      services.get(PLAN_PICTURES).warm(lastSheet);
    }
  }, [lastSheet, services]);

  /** The project goes under the screen, so that Back leads through it. */
  const enter = (
    projectId: string,
    tab: keyof ProjectTabs,
    name?: 'Viewer' | 'Field' | 'Budget',
    sheetId?: string,
  ) => {
    const project = {
      name: 'Project',
      params: { projectId },
      state: { routes: [{ name: tab }] },
    };
    const above = name
      ? [{ name, params: { projectId, ...(sheetId && { sheetId }) } }]
      : [];
    routes.dispatch(state => ({
      type: 'RESET',
      payload: { routes: [state.routes[0], project, ...above] },
    }));
  };
  const enterAt = (
    projectId: string,
    place: LastWork['place'] | 'plan',
    sheetId?: string,
  ) => {
    if (place === 'field' || place === 'budget') {
      enter(projectId, 'Takeoff', place === 'field' ? 'Field' : 'Budget');
    } else {
      enter(projectId, 'Sheets', sheetId ? 'Viewer' : undefined, sheetId);
    }
  };

  const demo = useMutation({
    mutationFn: () => services.get(DEMO).create(),
    onSuccess: ({ projectId, sheetId }) => enterAt(projectId, 'sheet', sheetId),
    onError: showFailure,
  });

  return {
    recent,
    beginning,
    begin,
    isOpeningDemo: demo.isPending,
    planImport,
    projectFile,
    openDemo: () => demo.mutate(),
    openSettings: () => routes.navigate('Settings'),
    // A job typed from a tape has no sheets to show.
    open: (project: Project) =>
      enter(
        project.id,
        project.sheetCount === 0 && project.total > 0 ? 'Takeoff' : 'Sheets',
      ),
    resume: ({ project, place, sheet }: LastWork) =>
      enterAt(project.id, place, sheet?.id),
    create(particulars: JobParticulars) {
      const project = newProject(settings, particulars);
      begin(null);
      desk
        .startProject({ project })
        .then(() => enterAt(project.id, beginning), showFailure);
    },
  };
}
