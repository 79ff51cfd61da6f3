import { strToU8 } from 'fflate';
import {
  fileEntry,
  jobEntry,
  MANIFEST_ENTRY,
} from '../../src/features/backup/domain/format';
import { intricateJob } from './everyRecord';
import { entriesOf, zipped, type Entries } from './projectFiles';
import type { Chance } from './seeded';

const JOB = jobEntry('job');
const job = intricateJob();
const good = entriesOf(job, strToU8('%PDF'));

/** The good file with one value replaced, at a path such as `sheets.0.repeats`. */
function withValue(entry: string, path: string, value: unknown): Uint8Array {
  const copy = JSON.parse(JSON.stringify(good[entry]));
  const keys = path.split('.');
  keys.slice(0, -1).reduce((holder, key) => holder[key], copy)[
    keys[keys.length - 1]
  ] = value;
  return zipped({ ...good, [entry]: copy });
}

const without = (name: string): Entries =>
  Object.fromEntries(Object.entries(good).filter(([other]) => other !== name));

const IMPOSSIBLE = /impossible value/;
const MISFIT = /missing or repeated/;
const DAMAGED = /damaged, cut short or not a Tallyrod file/;

export const BAD_FILES: [fault: string, bytes: Uint8Array, refusal: RegExp][] =
  [
    ['no bytes', new Uint8Array(), DAMAGED],
    ['its end cut off', zipped(good).slice(0, -40), DAMAGED],
    [
      'an entry outside its folder',
      zipped({ ...good, '../../../projects/other/plan': strToU8('x') }),
      DAMAGED,
    ],
    [
      'no manifest',
      zipped(without(MANIFEST_ENTRY)),
      /holds no Tallyrod project/,
    ],
    [
      'records that are not JSON',
      zipped({ ...good, [JOB]: strToU8('{"project":') }),
      /unreadable/,
    ],
    [
      'a missing plan',
      zipped(without(fileEntry('job', 'plan'))),
      /“plan.pdf” is missing/,
    ],
    [
      'a newer version',
      withValue(MANIFEST_ENTRY, 'version', 2),
      /newer version of Tallyrod/,
    ],
    [
      'a project outside its folder',
      withValue(MANIFEST_ENTRY, 'projects.0.folder', '../..'),
      IMPOSSIBLE,
    ],
    [
      'markup for a colour',
      withValue(MANIFEST_ENTRY, 'trades.0.color', '"><b>'),
      IMPOSSIBLE,
    ],
    [
      'a plan outside its folder',
      withValue(JOB, 'sheets.0.sourceFile', '../../database'),
      IMPOSSIBLE,
    ],
    ['a scale of 0', withValue(JOB, 'sheets.0.scaleUnitsPerPx', 0), IMPOSSIBLE],
    ['no projects', withValue(MANIFEST_ENTRY, 'projects', []), /holds no/],
    ['150% waste', withValue(JOB, 'lineItems.0.wastePct', 150), IMPOSSIBLE],
    [
      'a negative price',
      withValue(JOB, 'lineItems.0.unitCost', -1),
      IMPOSSIBLE,
    ],
    ['no real currency', withValue(JOB, 'project.currency', '$'), IMPOSSIBLE],
    [
      'too many points',
      withValue(JOB, 'measurements.0.points', Array(5001).fill([1, 1])),
      IMPOSSIBLE,
    ],
    ['an unknown trade', withValue(JOB, 'lineItems.0.tradeId', 'none'), MISFIT],
    [
      'an id used twice',
      withValue(JOB, 'measurements.2.id', job.measurements[0].id),
      MISFIT,
    ],
    [
      'a measurement with no item',
      withValue(JOB, 'measurements.0.lineItemId', 'none'),
      /needs an item/,
    ],
    [
      'items that follow each other',
      withValue(JOB, 'lineItems.0.follows', [
        { itemId: job.lineItems[1].id, takes: 'measured' },
      ]),
      /in a circle/,
    ],
  ];

const pathsIn = (value: unknown): string[] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, inner]) => [
        key,
        ...pathsIn(inner).map(path => `${key}.${path}`),
      ])
    : [];

const ODD_VALUES = [
  undefined,
  null,
  -1,
  0,
  0.5,
  1e17,
  1e300,
  5e-324,
  '',
  '..',
  'a/b',
  '__proto__',
  true,
  [],
  [[]],
  {},
];

/** The good file cut short, or with one odd value, which may happen to be a sound one. */
export function mangledFile(chance: Chance): Uint8Array {
  if (chance.below(10) === 0) {
    const whole = zipped(good);
    return whole.slice(0, chance.below(whole.length - 22));
  }
  const entry = chance.below(8) === 0 ? MANIFEST_ENTRY : JOB;
  return withValue(
    entry,
    chance.oneOf(pathsIn(good[entry])),
    chance.oneOf(ODD_VALUES),
  );
}
