import type { UnitSystem } from '../../../shared/domain/units/units';
import type { Answer } from '../domain/Kit';
import { kitFromOwn, newOwnKit } from '../domain/ownKits';
import { answered } from '../domain/questions';
import { emptyJob, ft, kitCalled, kitJob, room, run } from './kitJob';

const size = (value: number, unit: string) => ({ value, unit });

function itemAfter(id: string, system: UnitSystem, answer: Answer) {
  const kit = kitCalled(id.split('.')[0], system);
  const { label } = kit.questions.find(each => each.pricesOf?.includes(id))!;
  return answered(kit, { [label]: answer }).items.find(item => item.id === id);
}

describe('a price that is for one size follows the answer', () => {
  test.each([
    ['exterior-wall.studs', ft(4), '2×6 studs, 8 ft', 16.1],
    ['exterior-wall.studs', size(97.125, 'in'), '2×6 studs, 8 ft', 16.1],
    ['exterior-wall.studs', ft(9), '2×6 studs, 9 ft', 18.13],
    ['exterior-wall.studs', ft(10.5), '2×6 studs, 12 ft', 24.15],
    ['interior-partition.studs', ft(16), '2×4 studs, 16 ft', 22.9],
    ['steel-stud-partition.studs', ft(8), '3-5/8 in steel studs, 8 ft', 12.56],
    ['drywall-room.bead', ft(12), 'Corner bead, 12 ft', 29.4],
    ['interior-demolition.dust', ft(12), 'Dust barrier, 12 ft', 9.3],
    ['slab-on-grade.forms', ft(0.5), 'Slab edge forms, 6 in', 6.15],
    ['sidewalk-curb.forms', size(8, 'in'), 'Sidewalk forms, 8 in', 7.2],
    ['strip-footing.forms', size(24, 'in'), 'Footing forms, 24 in', 9.2],
    ['vinyl-plank.plank', size(47, 'SF'), 'Luxury vinyl plank', 248],
  ])('%s at %j', (id, answer, name, unitCost) => {
    expect(itemAfter(id, 'imperial', answer)).toMatchObject({ name, unitCost });
  });

  test.each([
    ['exterior-wall.studs', size(2.44, 'm'), '38 × 140 mm studs, 2.4 m', 16.1],
    ['exterior-wall.studs', size(3.2, 'm'), '38 × 140 mm studs, 3.6 m', 24.15],
    ['slab-on-grade.forms', size(200, 'mm'), 'Slab edge forms, 200 mm', 26.9],
  ])('%s at %j, in metric', (id, answer, name, unitCost) => {
    expect(itemAfter(id, 'metric', answer)).toMatchObject({ name, unitCost });
  });

  test('in a kit of the user’s own, without the other length’s price link', () => {
    const { job, edit } = kitJob('interior-partition');
    edit('studs', { unitCost: 10, costParts: null, priceId: 'eight-foot' });
    const own = newOwnKit(job.project, 'My wall', job.items);
    const { items } = answered(kitFromOwn(own, 'imperial', []), {
      'Wall height': ft(12),
    });
    expect(items[1]).toMatchObject({
      name: '2×4 studs, 12 ft',
      unitCost: 15,
      priceId: null,
      kitItemId: `${items[1].id}@12 ft`,
    });
  });
});

describe.each(['imperial', 'metric'] as const)('in %s', unitSystem => {
  const added = (kitId: string, answers: Record<string, Answer> = {}) =>
    kitJob(kitId, { answers }, emptyJob({ unitSystem }));

  test.each([
    ['foundation-wall.rebar', 'Wall thickness', ft(0.5), ft(1)],
    ['paint-room.base', 'Coats', 1, 2],
    ['paint-exterior.fascia', 'Coats', 1, 2],
  ])('%s doubles with “%s”', (id, label, ...answers) => {
    const [kitId, key] = id.split('.');
    const [once, twice] = answers.map(answer => {
      const { item, measure, line } = added(kitId, { [label]: answer });
      const isWall = item('wall') !== undefined;
      measure(isWall ? 'wall' : 'room', isWall ? run(40) : room(12, 14));
      return line(key).measured;
    });
    expect(twice / once).toBeCloseTo(2);
  });

  test('studs are flagged when a wall outgrows them', () => {
    const tooTall = ['has a wall taller than its stud length'];
    const { measure, line, edit } = added('exterior-wall', {
      'Wall height': ft(11),
    });
    const setHeight = (feet: number) =>
      edit('wall', { steps: [{ type: 'height', height: ft(feet), sides: 1 }] });
    measure('wall', run(40));
    expect(line('studs').problems).toEqual([]);
    setHeight(14);
    expect(line('studs').problems).toEqual(tooTall);
    setHeight(8);
    expect(line('studs').problems).toEqual([]);
    measure('wall', run(10), { overrides: { height: ft(14) } });
    expect(line('studs').problems).toEqual(tooTall);
  });
});
