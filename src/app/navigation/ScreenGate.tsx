import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  Suspense,
  useEffect,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { OpenJobContext, useDesk } from '../../shared/ui/hooks/useJob';
import { InViewContext } from '../../shared/ui/hooks/useServices';
import { UndoKeys } from '../../shared/ui/job/UndoKeys';
import { Button, Failed, Page, Waiting } from '../../shared/ui/kit';
import { useRoutes } from '../../shared/ui/routes';

const WAITING = (
  <Page>
    <Waiting />
  </Page>
);

function ProjectGate({
  projectId,
  children,
}: PropsWithChildren<{ projectId: string }>) {
  const desk = useDesk();
  const routes = useRoutes();
  const job = useSyncExternalStore(desk.subscribe, () =>
    desk.projectId === projectId ? desk.job : null,
  );
  const isWanted = useIsFocused() && !job;
  const { mutate: open, error } = useMutation({
    mutationFn: (id: string) => desk.openProject(id),
  });

  useEffect(() => {
    if (isWanted) {
      open(projectId);
    }
  }, [isWanted, open, projectId]);

  if (job) {
    return (
      <OpenJobContext key={projectId} value={job}>
        {/* Ahead of the screen, whose own keys are then newer and heard first. */}
        <UndoKeys />
        {children}
      </OpenJobContext>
    );
  }
  return error ? (
    <Page>
      <Failed
        title="This project couldn't be opened"
        error={error}
        onRetry={() => open(projectId)}
      >
        <Button label="Back" onPress={() => routes.popTo('Start')} />
      </Failed>
    </Page>
  ) : (
    WAITING
  );
}

/** Wraps every screen: opens its project first, and lets it rest while another covers it. */
function ScreenGate({
  projectId,
  children,
}: PropsWithChildren<{ projectId?: string }>) {
  return (
    <InViewContext value={useIsFocused()}>
      <Suspense fallback={WAITING}>
        {projectId ? (
          <ProjectGate projectId={projectId}>{children}</ProjectGate>
        ) : (
          children
        )}
      </Suspense>
    </InViewContext>
  );
}

export const gated = ({
  route,
  children,
}: PropsWithChildren<{ route: { params?: { projectId?: string } } }>) => (
  <ScreenGate projectId={route.params?.projectId}>{children}</ScreenGate>
);
