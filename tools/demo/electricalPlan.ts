import {
  BATH_FAN,
  GFCI_OUTLETS,
  MINI_SPLITS,
  OUTLETS,
  PANEL,
  SMOKE_ALARMS,
  SWITCH_LEGS,
} from '../../src/features/demo/domain/fittings';
import { overallDimensions } from './annotations';
import { fixtures } from './fixtures';
import { roomNames } from './floorPlan';
import type { NotesColumn } from './NotesColumn';
import type { Pen } from './Pen';
import { walls } from './walls';

const INK = { weight: 0.7 };
const BLANK = { ...INK, fill: 1 };
const WIRE = { weight: 0.4, dash: [4, 2.5] };

function outlet(pen: Pen, fill = 1): void {
  pen.oval([0, 0], 3.4, 3.4, { ...INK, fill });
  [-1.2, 1.2].forEach(x => pen.rule(x, -6, x, 3.2, INK));
}

const gfciOutlet = (pen: Pen) => outlet(pen, 0);

function wallSwitch(pen: Pen): void {
  pen.text('S', [0, 0], { size: 11 });
  pen.rule(0, -4.4, 0, 4.4, INK);
}

function recessedLight(pen: Pen): void {
  pen.oval([0, 0], 4.5, 4.5, BLANK);
  pen.oval([0, 0], 2.4, 2.4, INK);
}

function ceilingLight(pen: Pen): void {
  pen.rule(-7, 0, 7, 0, INK);
  pen.rule(0, -7, 0, 7, INK);
  pen.oval([0, 0], 4.2, 4.2, BLANK);
}

function smokeAlarm(pen: Pen): void {
  pen.oval([0, 0], 4.8, 4.8, BLANK);
  pen.text('SD', [0, 0], { size: 6 });
}

function exhaustFan(pen: Pen): void {
  pen.box(-4.5, -4.5, 4.5, 4.5, BLANK);
  pen.text('EF', [0, 0], { size: 6 });
}

function miniSplit(pen: Pen): void {
  pen.box(-11, -4, 11, 4, BLANK);
  pen.text('HP', [0, 0], { size: 6 });
}

const panel = (pen: Pen) => pen.box(-2, -7, 2, 7, { fill: 0 });

export function electricalPlan(pen: Pen, column: NotesColumn): void {
  const background = pen.screened();
  fixtures(background);
  walls(background);
  roomNames(background, false);
  overallDimensions(pen);

  for (const { at, type, lights } of SWITCH_LEGS) {
    lights.forEach((light, i) => pen.bow(lights[i - 1] ?? at, light, WIRE));
    lights.forEach(light =>
      (type === 'recessed' ? recessedLight : ceilingLight)(pen.at(light)),
    );
    wallSwitch(pen.at(at));
  }
  OUTLETS.forEach(({ at, faces }) => outlet(pen.at(at, faces)));
  GFCI_OUTLETS.forEach(({ at, faces }) => gfciOutlet(pen.at(at, faces)));
  MINI_SPLITS.forEach(({ at, faces }) => miniSplit(pen.at(at, faces)));
  SMOKE_ALARMS.forEach(at => smokeAlarm(pen.at(at)));
  exhaustFan(pen.at(BATH_FAN));
  panel(pen.at(PANEL));

  column.heading('LEGEND');
  column.symbol('DUPLEX OUTLET', outlet);
  column.symbol('GFCI OUTLET', gfciOutlet);
  column.symbol('SINGLE-POLE SWITCH', wallSwitch);
  column.symbol('RECESSED LED LIGHT', recessedLight);
  column.symbol('CEILING LIGHT', ceilingLight);
  column.symbol('SMOKE AND CO ALARM', smokeAlarm);
  column.symbol('EXHAUST FAN', exhaustFan);
  column.symbol('MINI-SPLIT HEAT PUMP', miniSplit);
  column.symbol('200 A PANEL', panel);
  column.symbol('SWITCH LEG', key => key.bow([-10, 1], [10, 1], WIRE));
  column.notes('ELECTRICAL NOTES', [
    'SERVICE: 200 A, 120/240 V, SINGLE PHASE.',
    'BRANCH WIRING IS COPPER NM-B CABLE.',
    'LIVING AREAS AND BEDROOMS ARE ON\nARC-FAULT BREAKERS.',
    'ALARMS ARE HARD-WIRED AND LINKED,\nWITH BATTERY BACKUP.',
    'DUCT THE EXHAUST FAN TO THE OUTSIDE.',
  ]);
}
