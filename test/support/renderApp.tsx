import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { Linking } from 'react-native';
import App from '../../App';
import { DESK, type Desk } from '../../src/shared/application/Desk';
import { SAVE_QUEUE } from '../../src/shared/application/SaveQueue';
import type { Services } from '../../src/shared/application/token';
import { useServices } from '../../src/shared/ui/hooks/useServices';
import { useNotices } from '../../src/shared/ui/kit/notices';
import { standInPorts, type StandInPorts } from '../standins/standInPorts';
import { seedJobs, type SeedJob } from './builders';

// On a cold cache Babel takes longer over a lazy screen than a test waits for it.
readdirSync('src/features', { recursive: true, encoding: 'utf8' })
  .filter(path => path.endsWith('Screen.tsx'))
  .forEach(path => require(`../../src/features/${path}`));

interface Start {
  readonly ports?: StandInPorts;
  /** Stored before the app starts. */
  readonly jobs?: readonly SeedJob[];
  /** The address of the first screen, such as `/projects/ID/bid`. */
  readonly at?: string;
}

export interface RunningApp {
  readonly ports: StandInPorts;
  readonly services: Services;
  readonly desk: Desk;
  /** Closes the app, and starts it again on the same device. */
  restart(at?: string): Promise<RunningApp>;
}

/** The whole app on stand-ins. It resolves once storage is open; screens then load, so find them with `findBy…`. */
export async function renderApp({
  ports = standInPorts(),
  jobs = [],
  at,
}: Start = {}): Promise<RunningApp> {
  if (jobs.length > 0) {
    await seedJobs(ports.records, ...jobs);
  }
  useNotices.setState(useNotices.getInitialState());
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(at ? `/?${at}` : null);

  let started: Services | undefined;
  function Probe() {
    started = useServices();
    return null;
  }
  const { unmount } = render(
    <App openPorts={async () => ports} basePath={at && '/'}>
      <Probe />
    </App>,
  );
  const services = await waitFor(() => {
    if (!started) {
      throw new Error('The app has not started.');
    }
    return started;
  });
  return {
    ports,
    services,
    desk: services.get(DESK),
    async restart(next) {
      await waitFor(() =>
        expect(services.get(SAVE_QUEUE).state).not.toBe('saving'),
      );
      unmount();
      return renderApp({ ports, at: next });
    },
  };
}

/** Waits for a control, presses it, and lets what that starts settle. */
export async function press(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Types over a field's text, and presses Enter. */
export async function enter(
  label: string | RegExp,
  text: string,
): Promise<void> {
  const field = await screen.findByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  await act(async () => {
    fireEvent(field, 'submitEditing');
  });
}
