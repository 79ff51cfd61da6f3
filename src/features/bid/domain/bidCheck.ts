import type { Measurement, Sheet } from '../../../shared/domain/entities';
import type { JobView } from '../../../shared/domain/job/Job';
import type { Notation } from '../../../shared/domain/numbers/Notation';
import { isInBaseBid } from '../../../shared/domain/pricing/bidBuild';
import { isUnpriced, type Line } from '../../../shared/domain/quantities/Line';
import { isIncomplete } from '../../../shared/domain/quantities/measure';
import { fromBase, plainUnit } from '../../../shared/domain/units/units';
import { counted, listed } from '../../../shared/domain/words';
import type { Clash } from './Clash';

/** All that is wrong with one sheet or one item. */
export interface Warning {
  readonly id: string;
  readonly message: string;
  readonly target:
    | { readonly itemId: string }
    | { readonly sheetId: string; readonly measurementId?: string };
  /** Its findings that the user may know to be right, for `Project.dismissedChecks`. */
  readonly dismissKeys: readonly string[];
  /** Its item came with a kit, and nothing was ever measured for it. */
  readonly isUnused?: boolean;
}

interface Finding {
  readonly reason: string;
  readonly at?: Measurement;
  readonly dismissKey?: string;
}

function sheetWarning(
  job: JobView,
  sheet: Sheet,
  isUnfinished: boolean,
): Warning | [] {
  const drawn = job.measurementsOn(sheet.id);
  const reasons = isUnfinished ? ['an unfinished measurement'] : [];
  if (sheet.needsMeasurement || drawn.some(({ kind }) => kind !== 'count')) {
    if (sheet.scaleUnitsPerPx === null) {
      reasons.push('no scale');
    } else if (!sheet.scaleChecked) {
      reasons.push('an unchecked scale');
    }
  }
  if (sheet.needsMeasurement && drawn.length === 0 && !isUnfinished) {
    reasons.push('no measurements');
  }
  return reasons.length === 0
    ? []
    : {
        id: sheet.id,
        message: `${sheet.name} has ${listed(reasons)}`,
        target: { sheetId: sheet.id },
        dismissKeys: [],
      };
}

/** One finding for each pair of items, over all sheets, by the id of the item that it is listed under. */
function clashFindings(
  job: JobView,
  clashes: readonly Clash[],
  notation: Notation,
): Map<string, Finding[]> {
  const pairs = new Map<string, Clash>();
  for (const clash of clashes) {
    const key = `${clash.kind}:${clash.itemId}:${clash.otherItemId}`;
    const known = pairs.get(key);
    pairs.set(key, known ? { ...known, size: known.size + clash.size } : clash);
  }
  const dismissed = new Set(job.project.dismissedChecks);
  const unit = plainUnit('area', job.project.unitSystem);
  const findings = new Map<string, Finding[]>();
  pairs.forEach(({ kind, itemId, otherItemId, size, at }, key) => {
    const other = itemId === otherItemId ? null : job.item(otherItemId);
    // Underlay stays under its carpet in every new room, but a new overlap within one item is a new mistake.
    const dismissKey = other ? key : `${key}:${size.toFixed(2)}`;
    if (other === undefined || dismissed.has(dismissKey)) {
      return;
    }
    const reason =
      kind === 'area'
        ? `overlaps ${other?.name ?? 'itself'} by ${notation.quantity(fromBase(size, unit), unit)}`
        : `has ${counted(size, 'stacked marker')}${other ? ` on ${other.name}` : ''}`;
    const known = findings.get(itemId) ?? [];
    known.push({ reason, at, dismissKey });
    findings.set(itemId, known);
  });
  return findings;
}

const isMeasuredWork = ({ item, measured }: Line) =>
  measured > 0 &&
  !item.isBudget &&
  !item.measureOnly &&
  item.unit !== 'LS' &&
  isInBaseBid(item);

function lineFindings(
  job: JobView,
  { item, quantity, problems }: Line,
  measuredTrades: ReadonlySet<string>,
): Finding[] {
  const findings: Finding[] = [
    isUnpriced(item) && 'has no unit cost',
    quantity === 0 && 'has zero quantity',
    ...problems,
    item.isBudget &&
      measuredTrades.has(item.tradeId) &&
      'may be counted twice, as its trade also has measured items',
  ].flatMap(reason => (reason ? { reason } : []));
  const incomplete = job.measurementsOf(item.id).filter(isIncomplete);
  if (incomplete.length > 0) {
    findings.push({
      reason: `has ${counted(incomplete.length, 'incomplete shape')}`,
      at: incomplete[0],
    });
  }
  const doubtful = job.measurementsOf(item.id).filter(room => room.isDoubtful);
  if (doubtful.length > 0) {
    // First, since a warning leads to its first finding, and a room is harder to find than a price.
    findings.unshift({
      reason: `has ${counted(doubtful.length, 'room')} marked "Not sure"`,
      at: doubtful[0],
    });
  }
  return findings;
}

const isUnused = ({ item, source, problems }: Line) =>
  item.kitItemId !== null &&
  !isUnpriced(item) &&
  source.pieces.length + problems.length === 0;

/** One warning for each item or sheet, with all its reasons. Unused kit items come last, so that they bury nothing. */
export function checkBid(
  job: JobView,
  clashes: readonly Clash[],
  notation: Notation,
  unfinishedSheetIds: readonly string[] = [],
): Warning[] {
  const measuredTrades = new Set(
    job.lines.filter(isMeasuredWork).map(({ item }) => item.tradeId),
  );
  const clashing = clashFindings(job, clashes, notation);
  const ofItems = job.lines.flatMap((line): Warning | [] => {
    const { id, name } = line.item;
    const findings = [
      ...lineFindings(job, line, measuredTrades),
      ...(clashing.get(id) ?? []),
    ];
    if (findings.length === 0) {
      return [];
    }
    const { at } = findings[0];
    return {
      id,
      message: `${name} ${listed(findings.map(({ reason }) => reason))}`,
      target: at?.sheetId
        ? { sheetId: at.sheetId, measurementId: at.id }
        : { itemId: id },
      dismissKeys: findings.flatMap(({ dismissKey }) => dismissKey ?? []),
      isUnused: isUnused(line),
    };
  });
  return [
    ...ofItems.filter(warning => !warning.isUnused),
    ...job.sheets.flatMap(sheet =>
      sheetWarning(job, sheet, unfinishedSheetIds.includes(sheet.id)),
    ),
    ...ofItems.filter(warning => warning.isUnused),
  ];
}
