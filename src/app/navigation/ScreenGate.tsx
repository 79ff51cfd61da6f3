import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ArrivingFiles } from '../../features/projects';
import { OpenJobContext, useDesk } from '../../shared/ui/hooks/useJob';
import { InViewContext } from '../../shared/ui/hooks/useServices';
import { UndoKeys } from '../../shared/ui/job/UndoKeys';
import { Button, Failed, Page } from '../../shared/ui/kit';
import { WAITING_PAGE } from '../../shared/ui/onDemand';
import { useRoutes } from '../../shared/ui/routes';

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
    WAITING_PAGE
  );
}

/** Lets a screen rest while another covers it. */
function Resting({ children }: PropsWithChildren) {
  return <InViewContext value={useIsFocused()}>{children}</InViewContext>;
}

/** In a browser the navigator only puts a tab behind the others, where the Tab key would still reach its controls. */
function Tab({ children }: PropsWithChildren) {
  return (
    <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>
      <Resting>{children}</Resting>
    </View>
  );
}

export const tabLayout = ({ children }: PropsWithChildren) => (
  <Tab>{children}</Tab>
);

/** Wraps every screen of the stack: opens its project first, and takes the files that arrive on it. */
export function screenLayout({
  route,
  children,
}: PropsWithChildren<{ route: { params?: { projectId?: string } } }>) {
  const projectId = route.params?.projectId ?? null;
  return (
    <>
      <Resting>
        {projectId ? (
          <ProjectGate projectId={projectId}>{children}</ProjectGate>
        ) : (
          children
        )}
      </Resting>
      <ArrivingFiles projectId={projectId} />
    </>
  );
}
