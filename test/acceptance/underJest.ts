import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { dragOnSheet, layOutBoard, tapSheet } from '../support/board';
import { enter } from '../support/renderApp';
import type { Estimator } from './Estimator';
import { stepsFor } from './steps';

type DeviceSteps = Pick<Estimator, 'importPlan' | 'receive' | 'reopenApp'>;

const textOf = (node: typeof screen.root | string): string =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

const onScreen: Omit<Estimator, keyof DeviceSteps> = {
  async press(name, role = 'button') {
    // An open dialog's controls come after those that it covers.
    const control = (await screen.findAllByRole(role, { name })).at(-1)!;
    await act(async () => fireEvent.press(control));
  },
  pressTile: index =>
    act(async () =>
      fireEvent.press(
        within(screen.getAllByTestId('sheet-tile')[index]).getAllByRole(
          'button',
        )[0],
      ),
    ),
  type: async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label), text),
  enter,
  waitForSheet: layOutBoard,
  tap: tapSheet,
  drag: dragOnSheet,
  sees: async text => screen.queryAllByText(text).length > 0,
  has: async (name, role = 'button') =>
    screen.queryAllByRole(role, { name }).length > 0,
  valueOf: async label => (await screen.findByLabelText(label)).props.value,
  textsOf: async testID => screen.queryAllByTestId(testID).map(textOf),
  eventually: async check => {
    await waitFor(check);
  },
};

/** Says what stands behind the native components. jest-cucumber keeps the steps for the whole test file, so call it once. */
export function bindSteps(device: DeviceSteps): void {
  const steps = stepsFor({ ...onScreen, ...device });
  autoBindSteps(
    [],
    [({ defineStep }) => steps.forEach(step => defineStep(...step))],
  );
}

export function describeChecks(titled = /./): void {
  const feature = loadFeature('test/acceptance/checks.feature');
  const scenarios = feature.scenarios.filter(({ title }) => titled.test(title));
  autoBindSteps([{ ...feature, scenarios }], []);
}
