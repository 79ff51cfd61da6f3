import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { dependencies, version } from '../../../../package.json';
import { outsideFile } from '../../../../test/standins/MemoryFiles';
import { aProject, squareJob } from '../../../../test/support/builders';
import { enter, press, renderApp } from '../../../../test/support/renderApp';

const fixture = (name: string) =>
  outsideFile(name, readFileSync(`test/fixtures/saved-ways/${name}`));

test('defaults reach new projects after a restart, and 150% is refused', async () => {
  let app = await renderApp({ at: '/settings' });
  await enter('Profit', '12,5');
  await enter('Overhead', '150');
  expect(screen.getByText('Enter 0 to 100.')).toBeOnTheScreen();
  await press('Metric', 'radio');
  await press('Paint');
  await enter('Labour rate', '$48.50');

  app = await app.restart();
  await press('New project');
  await enter('Name', 'Garage');
  await screen.findByRole('tab', { name: 'Bid' });
  expect(app.desk.job.project).toMatchObject({
    profitPct: 12.5,
    overheadPct: 10,
    unitSystem: 'metric',
    labourRates: { paint: 48.5 },
  });
});

test('a trade is added, recoloured, deleted and brought back', async () => {
  const { ports } = await renderApp({ at: '/settings' });
  const own = async () =>
    (await ports.records.list('trades')).filter(trade => !trade.builtIn);
  await press('Add trade');
  await enter('Name', 'paint');
  expect(screen.getByText('Another trade has this name.')).toBeOnTheScreen();
  await enter('Name', 'Masonry');
  await press('Masonry');
  await press('Teal', 'radio');
  await press('Save');
  expect(await own()).toMatchObject([{ name: 'Masonry', color: '#0F766E' }]);

  await press('Masonry');
  await press('Delete');
  await waitFor(async () => expect(await own()).toEqual([]));
  await press('Undo: Deleted Masonry');
  expect(await own()).toHaveLength(1);
});

test('a trade that any project uses cannot be deleted, nor can General', async () => {
  const { ports } = await renderApp({ jobs: [squareJob()], at: '/settings' });
  await press('Flooring');
  await press('Delete');
  await screen.findByText(/Flooring is in use.*Maple Street/);
  expect(await ports.records.get('trades', 'flooring')).not.toBeNull();
  await press('Close');
  await press('General');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('company details and the logo are kept, and a broken logo changes nothing', async () => {
  const { ports } = await renderApp({ at: '/settings/company' });
  await enter('Company name', 'Plumb & True');
  ports.pickers.willPick(fixture('transparent.png'));
  await press('Choose logo');
  await screen.findByLabelText('Your logo');
  ports.pickers.willPick(fixture('broken-login-page.pdf'));
  await press('Choose logo');
  await screen.findByText("This file couldn't be opened");
  await press('A4', 'radio');

  expect(await ports.records.list('settings')).toMatchObject([
    {
      paper: 'a4',
      company: {
        name: 'Plumb & True',
        logo: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//),
      },
    },
  ]);
  expect(await ports.files.list('scratch')).toEqual([]);
});

test('a backup that lacks a project is handed over, and says which', async () => {
  const loft = squareJob({ name: 'Loft' });
  const { ports } = await renderApp({
    jobs: [{ project: aProject() }, loft],
    at: '/settings',
  });
  await ports.records.put('sheets', { ...loft.sheets[0], widthPx: 0 });
  await press('Back up everything');
  await waitFor(() => expect(screen.queryByText('Never')).toBeNull());
  expect(ports.sharer.sent).toHaveLength(1);
  expect(
    screen.getByText(/made without the project “Loft”, which/),
  ).toBeOnTheScreen();
});

test('About gives the version, and the licence of every library that ships', async () => {
  await renderApp({ at: '/settings/about' });
  await screen.findByText(`Version ${version}`);
  // `npm run licences` brings the list up to date.
  expect(
    Object.keys(dependencies).filter(name => !screen.queryByText(name)),
  ).toEqual([]);
  fireEvent.press(screen.getByText('@fontsource/inter'));
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
