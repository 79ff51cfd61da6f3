import { screen } from '@testing-library/react-native';
import { anItem, aProject, squareJob } from '../../../../test/support/builders';
import { enter, press, renderApp } from '../../../../test/support/renderApp';
import { standInPorts } from '../../../../test/standins/standInPorts';
import type { Project } from '../../../shared/domain/entities';
import { added } from '../../../shared/domain/job/changes';
import { Job } from '../../../shared/domain/job/Job';
import { newOwnKit } from '../domain/ownKits';
import { emptyJob, kitJob, run, tally, typeInto } from './kitJob';

function openPicker(fields?: Partial<Project>, ports = standInPorts()) {
  const project = aProject(fields);
  return renderApp({
    ports,
    jobs: [{ project }],
    at: `/projects/${project.id}/kits`,
  });
}

test('a bad answer adds nothing, and a bare thickness is in inches', async () => {
  const { desk } = await openPicker();
  await enter('Search kits', 'slab');
  await press('4 in slab on grade');
  await enter('Slab thickness', '-4');
  await press('Add kit');
  expect(screen.getByText('Enter a length greater than 0.')).toBeTruthy();
  expect(desk.job.items).toEqual([]);

  await enter('Slab thickness', '6');
  await press('Compacted gravel base', 'checkbox');
  await press('Add kit');
  expect(
    await screen.findByRole('button', { name: 'Start measuring' }),
  ).toBeTruthy();
  expect(desk.job.items).toHaveLength(5);
  expect(desk.job.items[0].steps).toEqual([
    { type: 'depth', depth: { value: 6, unit: 'in' } },
  ]);
});

test('a floor kit keeps an unpriced water heater folded away', async () => {
  const job = emptyJob();
  const heater = anItem(job.project, {
    name: 'Water heater',
    kind: 'count',
    unit: 'EA',
    tradeId: 'plumbing',
  });
  job.apply([added('lineItems', heater)]);
  typeInto(job, heater, tally(1));
  await renderApp({
    jobs: [job.contents],
    at: `/projects/${job.project.id}/kits`,
  });
  await enter('Search kits', 'vinyl plank');
  await press('Vinyl plank floor');
  await screen.findByText('Use other measurements');
  expect(screen.queryByText(/Water heater|Price what/)).toBeNull();
  await press('Use other measurements');
  expect(screen.getByText('Water heater · 1 EA')).toBeTruthy();
});

test('another currency asks once for a rate, and a second copy asks first', async () => {
  const first = await openPicker({ currency: 'EUR', unitSystem: 'metric' });
  await enter('Exchange rate', '0.9');
  await enter('Search kits', 'interior partition');
  await press('Interior partition');
  await press('Add kit');
  await screen.findByText('Kit added');
  expect(first.desk.job.items[1]).toMatchObject({
    name: '38 × 89 mm studs, 2.4 m',
    unitCost: 10.305,
  });

  const { desk } = await first.restart(
    `/projects/${first.desk.projectId}/kits`,
  );
  await enter('Search kits', 'interior partition');
  await press('Interior partition');
  await press('Add kit');
  expect(screen.queryByLabelText('Exchange rate')).toBeNull();
  expect(desk.job.items).toHaveLength(8);
  await press('Add again');
  await screen.findByText('Kit added');
  expect(desk.job.items).toHaveLength(16);
  expect(desk.job.items[8].name).toBe('Partition wall (2)');
});

test('an own kit is edited, used in another currency and deleted', async () => {
  const ports = standInPorts();
  const { project, lineItems } = squareJob({ currency: 'GBP' });
  await ports.records.put('kits', newOwnKit(project, 'Lino', lineItems));
  const { desk } = await openPicker({}, ports);

  await press('My kits');
  await press('Lino');
  await press('Edit kit');
  await enter('Kit name', 'Sheet vinyl');
  await enter('Unit cost of Flooring', '4');
  await press('Save kit');
  await screen.findByText('£4.00');
  await press('Add kit');
  await enter('Exchange rate', '1.25');
  await press('Add kit');
  await screen.findByText('Kit added');
  expect(desk.job.items).toMatchObject([{ name: 'Flooring', unitCost: 5 }]);

  await press('Close');
  await press('Sheet vinyl');
  await press('Edit kit');
  await press('Delete kit');
  await press('Delete');
  await screen.findByText('Kit deleted');
  expect(await ports.records.list('kits')).toEqual([]);
  expect(desk.job.items).toHaveLength(1);
});

test('an own kit gains an item that follows its wall', async () => {
  const ports = standInPorts();
  const saved = kitJob('interior-partition').job;
  await ports.records.put(
    'kits',
    newOwnKit(saved.project, 'My wall', saved.items),
  );
  const { desk } = await openPicker({}, ports);

  await press('My wall');
  await press('Edit kit');
  await press('Add item');
  await press('Save kit');
  await screen.findByText('Give each item a name first.');
  await enter('Name of new item', 'Sound batts');
  await enter('Unit cost of new item', '1.5');
  await press('Save kit');
  await screen.findByRole('checkbox', { name: 'Sound batts' });
  await enter('Wall height', '12');
  await screen.findByRole('checkbox', { name: '2×4 studs, 12 ft' });
  await press('Add kit');
  await screen.findByText('Kit added');

  const job = new Job(desk.job.contents);
  typeInto(job, job.items[0], run(10));
  expect(job.lines.at(-1)).toMatchObject({
    item: { name: 'Sound batts', unit: 'SF' },
    extended: 180,
  });
});
