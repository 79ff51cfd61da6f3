import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type {
  Kind,
  LineItem,
  Measurement,
  OwnKit,
  Price,
  Project,
  RecentFile,
  Settings,
  Sheet,
} from '../../domain/entities';
import type { UnitSystem } from '../../domain/units/units';

const id = () => text().primaryKey();
const words = <T extends string = string>() => text().$type<T>().notNull();
const figure = () => real().notNull();
const whole = () => integer().notNull();
const flag = () => integer({ mode: 'boolean' }).notNull();
const optionalJson = <T>() => text({ mode: 'json' }).$type<T>();
const json = <T>() => optionalJson<T>().notNull();
const projectId = () => words().references(() => projects.id);

export const trades = sqliteTable('trades', {
  id: id(),
  name: words(),
  color: words(),
  builtIn: flag(),
});

export const projects = sqliteTable('projects', {
  id: id(),
  name: words(),
  client: text(),
  unitSystem: words<UnitSystem>(),
  contingencyPct: figure(),
  overheadPct: figure(),
  profitPct: figure(),
  isDemo: flag(),
  createdAt: words(),
  updatedAt: words(),
  currency: words(),
  kitRate: real(),
  total: figure(),
  sheetCount: whole(),
  labourRates: json<Project['labourRates']>(),
  tax: optionalJson<Project['tax']>(),
  alternates: json<Project['alternates']>(),
  proposal: json<Project['proposal']>(),
  floorArea: optionalJson<Project['floorArea']>(),
  dismissedChecks: json<Project['dismissedChecks']>(),
});

export const sheets = sqliteTable(
  'sheets',
  {
    id: id(),
    projectId: projectId(),
    name: words(),
    sourceFile: words(),
    sourceType: words<Sheet['sourceType']>(),
    pageIndex: whole(),
    widthPx: figure(),
    heightPx: figure(),
    fileName: words(),
    password: text(),
    thumbnailUri: words(),
    scaleUnitsPerPx: real(),
    scaleUnit: text().$type<Sheet['scaleUnit']>(),
    calibrationPoints: optionalJson<Sheet['calibrationPoints']>(),
    sortOrder: figure(),
    scaleChecked: flag(),
    needsMeasurement: flag(),
    repeats: whole(),
    turn: whole().$type<Sheet['turn']>(),
    lastView: optionalJson<Sheet['lastView']>(),
    nameIsTyped: flag(),
    searchText: text(),
    superseded: json<Sheet['superseded']>(),
  },
  table => [index('sheets_by_project').on(table.projectId)],
);

export const lineItems = sqliteTable(
  'line_items',
  {
    id: id(),
    projectId: projectId(),
    tradeId: words().references(() => trades.id),
    name: words(),
    kind: words<Kind>(),
    unit: words(),
    unitCost: real(),
    wastePct: figure(),
    notes: words(),
    createdAt: words(),
    sortOrder: figure(),
    costParts: optionalJson<LineItem['costParts']>(),
    steps: json<LineItem['steps']>(),
    follows: json<LineItem['follows']>(),
    measureOnly: flag(),
    isBudget: flag(),
    alternate: optionalJson<LineItem['alternate']>(),
    priceId: text(),
    kitItemId: text(),
    isStartingPrice: flag(),
  },
  table => [
    index('line_items_by_project').on(table.projectId),
    index('line_items_by_trade').on(table.tradeId),
  ],
);

export const measurements = sqliteTable(
  'measurements',
  {
    id: id(),
    projectId: projectId(),
    lineItemId: words().references(() => lineItems.id),
    sheetId: text().references(() => sheets.id),
    kind: words<Kind>(),
    points: json<Measurement['points']>(),
    closed: flag(),
    arcs: json<Measurement['arcs']>(),
    value: figure(),
    createdAt: words(),
    name: words(),
    location: text(),
    repeats: whole(),
    overrides: json<Measurement['overrides']>(),
    openings: json<Measurement['openings']>(),
    openEdges: json<Measurement['openEdges']>(),
    doorways: json<Measurement['doorways']>(),
    isDoubtful: flag(),
    cutsOutOf: text(),
    typed: optionalJson<Measurement['typed']>(),
  },
  table => [
    index('measurements_by_project').on(table.projectId),
    index('measurements_by_item').on(table.lineItemId),
    index('measurements_by_sheet').on(table.sheetId),
  ],
);

export const recents = sqliteTable('recents', {
  id: id(),
  projectId: projectId(),
  openedAt: words(),
  place: words<RecentFile['place']>(),
  sheetId: text(),
});

export const settings = sqliteTable('settings', {
  id: id(),
  wastePct: figure(),
  contingencyPct: figure(),
  overheadPct: figure(),
  profitPct: figure(),
  unitSystem: words<UnitSystem>(),
  currency: words(),
  paper: words<Settings['paper']>(),
  labourRates: json<Settings['labourRates']>(),
  company: json<Settings['company']>(),
  lastBackupAt: text(),
});

export const kits = sqliteTable('kits', {
  id: id(),
  name: words(),
  unitSystem: words<UnitSystem>(),
  currency: words(),
  items: json<OwnKit['items']>(),
  updatedAt: words(),
});

export const prices = sqliteTable('prices', {
  id: id(),
  code: text(),
  section: text(),
  name: words(),
  unit: words(),
  covers: optionalJson<Price['covers']>(),
  amount: figure(),
  currency: words(),
  basis: words<Price['basis']>(),
  updatedAt: words(),
});

export const priceLinks = sqliteTable('price_links', {
  id: id(),
  priceId: words(),
});
