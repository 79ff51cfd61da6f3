import type { ConversionStep, LineItem } from '../../../shared/domain/entities';
import { unitAfter } from '../../../shared/domain/quantities/convert';
import {
  plainUnit,
  unitOf,
  type Dimension,
  type UnitSystem,
} from '../../../shared/domain/units/units';
import type { StepDraft } from './stepForms';

const STEP_TITLES: Record<ConversionStep['type'], string> = {
  height: 'Wall height',
  depth: 'Depth or thickness',
  section: 'Cross-section',
  pitch: 'Roof pitch',
  drops: 'Drops and risers',
  spacing: 'On-centre spacing',
  roll: 'Roll goods',
  duct: 'Duct size',
  openings: 'Take off openings',
  extra: 'Add extra',
  times: 'Multiply',
  rate: 'So much per unit',
  coverage: 'Packs and coverage',
};

export const stepTitle = ({ type }: StepDraft): string => STEP_TITLES[type];

/** A step to edit, and where it stands in its item. */
export interface StepPlace {
  readonly title: string;
  readonly step: StepDraft;
  readonly index: number;
  /** The unit that it takes in. */
  readonly from: string;
  readonly isNew: boolean;
}

/** The unit before the first step and after each, as far as the steps fit. */
export function unitsAlong(
  steps: LineItem['steps'],
  source: string,
  system: UnitSystem,
): string[] {
  const units = [source];
  for (const step of steps) {
    const next = unitAfter(step, units[units.length - 1], system);
    if (next === null) {
      break;
    }
    units.push(next);
  }
  return units;
}

type Offer = readonly [step: StepDraft, detail: string, title?: string];

function offersFor(dimension: Dimension, system: UnitSystem): Offer[] {
  const rate = (gives: Dimension): StepDraft => ({
    type: 'rate',
    givesUnit: plainUnit(gives, system),
  });
  const pack = (unit: string): StepDraft => ({ type: 'coverage', unit });
  switch (dimension) {
    case 'length':
      return [
        [{ type: 'height' }, 'Board, paint or sheathing, by area'],
        [{ type: 'spacing' }, 'Studs, posts or hangers, by count'],
        [pack('stick'), 'Whole sticks or rolls'],
        [{ type: 'drops' }, 'The upright lengths that a plan does not show'],
        [
          { type: 'times' },
          'Three plates, or three wires in one conduit',
          'Plates or conductors',
        ],
        [{ type: 'section' }, 'A footing, curb or trench, by volume'],
        [{ type: 'pitch' }, 'Rakes, hips and valleys'],
        [{ type: 'duct' }, 'Sheet metal by girth, and then by weight'],
        [
          rate('area'),
          'Wainscot or countertop, whatever the wall’s height',
          'Band of fixed width',
        ],
        [{ type: 'openings' }, 'Door widths come off base and trim'],
        [{ type: 'extra' }, 'Slack, for the whole item'],
        [rate('count'), 'Fasteners, weight or hours'],
      ];
    case 'area':
      return [
        [pack('sheet'), 'Whole sheets, cartons or bundles, or paint'],
        [{ type: 'depth' }, 'A slab or fill, by volume'],
        [{ type: 'pitch' }, 'The sloped area of a roof drawn in plan'],
        [
          { type: 'times', label: 'coats' },
          'Two coats, or two layers of board',
          'Coats or layers',
        ],
        [{ type: 'openings' }, 'Doors and windows, by count and size'],
        [{ type: 'roll' }, 'Carpet or sheet vinyl, in whole strips'],
        [{ type: 'spacing' }, 'Joists or rebar, by length'],
        [rate('weight'), 'Sheet metal', 'Weight by gauge'],
        [{ type: 'extra' }, 'Spare stock, for the whole item'],
        [rate('length'), 'Tape, compound, screws or hours'],
      ];
    case 'count':
      return [
        [{ type: 'times' }, 'Three hinges for each door', 'Several for each'],
        [{ type: 'drops' }, 'Cable or flex for each marker'],
        [pack('box'), 'Whole boxes'],
        [{ type: 'extra' }, 'Corner studs or spares, for the whole item'],
        [rate('weight'), 'Weight, volume or hours'],
      ];
    default:
      return [
        [pack('bag'), 'Whole bags or pails'],
        [{ type: 'times' }, 'Swell or compaction'],
        [{ type: 'extra' }, 'An amount for the whole item'],
        [rate('weight'), 'Weight or hours'],
      ];
  }
}

const REPEATABLE = ['times', 'rate', 'extra'];
const KEEPS_DIMENSION = [
  'times',
  'extra',
  'openings',
  'pitch',
  'drops',
  'roll',
];
/** A door comes off every coat, and a drop is in every conductor. */
const BEFORE_FACTORS = ['openings', 'drops'];
const AFTER_PACKS = ['rate', 'extra'];

/**
 * The steps that an item could gain. One that keeps the dimension can go in before later steps,
 * so that openings come off a wall that is already bought in sheets.
 */
export function stepOffers(
  { steps }: LineItem,
  source: string,
  system: UnitSystem,
): (StepPlace & { readonly detail: string })[] {
  const units = unitsAlong(steps, source, system);
  const end = units.length - 1;
  const offers: ReturnType<typeof stepOffers> = [];
  for (let index = end; index >= 0; index--) {
    const from = units[index];
    const { dimension } = unitOf(from);
    const isAfter = (type: StepDraft['type']) =>
      steps.slice(0, index).some(step => step.type === type);
    const later = offers.map(({ step }) => step.type);
    for (const [step, detail, title = stepTitle(step)] of offersFor(
      dimension,
      system,
    )) {
      const { type } = step;
      const fits =
        (index === end || KEEPS_DIMENSION.includes(type)) &&
        (!isAfter('coverage') || AFTER_PACKS.includes(type)) &&
        (!BEFORE_FACTORS.includes(type) ||
          !(isAfter('times') || isAfter('rate'))) &&
        (type !== 'roll' || index === 0) &&
        (type !== 'drops' || dimension === 'length' || end === 0);
      const isTaken =
        later.includes(type) ||
        (!REPEATABLE.includes(type) &&
          steps.some(other => other.type === type));
      if (fits && !isTaken) {
        offers.push({ title, detail, step, index, from, isNew: true });
      }
    }
  }
  return offers;
}
