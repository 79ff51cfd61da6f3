import { v7 as uuid } from 'uuid';
import { plainUnit } from '../units/units';
import type { LineItem } from './LineItem';
import type { Measurement } from './Measurement';
import type { Project } from './Project';
import type { Settings } from './Settings';
import type { Drawing, Sheet } from './Sheet';
import { GENERAL_TRADE } from './Trade';

/** Version 7 ids sort in the order they were made, even within a millisecond. */
export const newId = (): string => uuid();

export const timestamp = (): string => new Date().toISOString();

type With<T, Needed extends keyof T> = Pick<T, Needed> & Partial<T>;

export function newProject(
  settings: Settings,
  fields: With<Project, 'name'>,
): Project {
  const now = timestamp();
  return {
    id: newId(),
    client: null,
    unitSystem: settings.unitSystem,
    contingencyPct: settings.contingencyPct,
    overheadPct: settings.overheadPct,
    profitPct: settings.profitPct,
    isDemo: false,
    createdAt: now,
    updatedAt: now,
    currency: settings.currency,
    kitRate: null,
    total: 0,
    sheetCount: 0,
    // The usual rates are in the usual currency, and mean nothing in another.
    labourRates:
      (fields.currency ?? settings.currency) === settings.currency
        ? settings.labourRates
        : {},
    tax: null,
    alternates: [],
    proposal: {},
    floorArea: null,
    dismissedChecks: [],
    ...fields,
  };
}

export function newSheet(
  fields: With<Sheet, keyof Drawing | 'projectId' | 'name' | 'sortOrder'>,
): Sheet {
  return {
    id: newId(),
    thumbnailUri: '',
    scaleUnitsPerPx: null,
    scaleUnit: null,
    calibrationPoints: null,
    scaleChecked: false,
    needsMeasurement: true,
    repeats: 1,
    turn: 0,
    lastView: null,
    nameIsTyped: false,
    searchText: null,
    superseded: [],
    ...fields,
  };
}

export function newLineItem(
  job: { readonly project: Project; readonly nextItemOrder: number },
  settings: Pick<Settings, 'wastePct'>,
  fields: With<LineItem, 'name' | 'kind'>,
): LineItem {
  return {
    id: newId(),
    projectId: job.project.id,
    tradeId: GENERAL_TRADE.id,
    unit: plainUnit(fields.kind, job.project.unitSystem),
    unitCost: null,
    // Waste on a count rounds up, which would bid one furnace as two.
    wastePct: fields.kind === 'count' ? 0 : settings.wastePct,
    notes: '',
    createdAt: timestamp(),
    sortOrder: job.nextItemOrder,
    costParts: null,
    steps: [],
    follows: [],
    measureOnly: false,
    isBudget: false,
    alternate: null,
    priceId: null,
    kitItemId: null,
    isStartingPrice: false,
    ...fields,
  };
}

/** Its `value` is filled in when the edit is applied. */
export function newMeasurement(
  item: LineItem,
  fields: With<Measurement, 'sheetId'>,
): Measurement {
  return {
    id: newId(),
    projectId: item.projectId,
    lineItemId: item.id,
    kind: item.kind,
    points: [],
    arcs: [],
    closed: item.kind === 'area',
    value: 0,
    createdAt: timestamp(),
    name: '',
    location: null,
    repeats: 1,
    overrides: {},
    openings: [],
    openEdges: [],
    doorways: [],
    isDoubtful: false,
    cutsOutOf: null,
    typed: null,
    ...fields,
  };
}

/** For what no plan shows, such as a permit. */
export const newTypedCount = (item: LineItem, value: number): Measurement =>
  newMeasurement(item, {
    sheetId: null,
    typed: { type: 'amount', amount: { value, unit: 'EA' } },
  });
