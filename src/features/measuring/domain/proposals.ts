import {
  distance,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import type { JobView } from '../../../shared/domain/job/Job';
import { counted } from '../../../shared/domain/words';
import type { Match } from '../../reading';

/** A match as the user has left it so far. */
export interface Proposal extends Pick<Match, 'centre' | 'verdict' | 'tag'> {
  readonly sheetId: string;
  readonly isOn: boolean;
  /** An item other than the active one that it goes to. */
  readonly sentTo: string | null;
}

/** The least alike come first, since they are the ones to look at. */
export const proposalsOf = (
  matches: readonly Match[],
  sheetId: string,
): Proposal[] =>
  matches
    .map(({ centre, verdict, tag }) => ({
      centre,
      verdict,
      tag,
      sheetId,
      isOn: verdict === 'sure',
      sentTo: null,
    }))
    .reverse();

export function nearestProposal(
  proposals: readonly Proposal[],
  sheetId: string,
  at: SheetPoint,
  reach: number,
): Proposal | undefined {
  return proposals
    .filter(one => one.sheetId === sheetId && distance(one.centre, at) < reach)
    .sort((a, b) => distance(a.centre, at) - distance(b.centre, at))[0];
}

/** Leaves out each place that a marker of any item already counts. One marker stands for one symbol. */
export function notYetCounted(
  proposals: readonly Proposal[],
  job: JobView,
  reach: number,
): Proposal[] {
  const taken = new Set(
    [...new Set(proposals.map(({ sheetId }) => sheetId))].flatMap(sheetId =>
      job
        .measurementsOn(sheetId)
        .flatMap(({ kind, points }) => (kind === 'count' ? points : []))
        .map(marker => nearestProposal(proposals, sheetId, marker, reach)),
    ),
  );
  return proposals.filter(one => !taken.has(one));
}

/** A tap counts a match for the item in hand (null is the active one), or takes that back. */
export function tapped(proposal: Proposal, sentTo: string | null): Proposal {
  if (proposal.isOn && proposal.sentTo === sentTo) {
    const isOn = sentTo !== null && proposal.verdict === 'sure';
    return { ...proposal, isOn, sentTo: null };
  }
  return { ...proposal, isOn: true, sentTo };
}

export function summaryOf(
  proposals: readonly Proposal[],
  sheetId: string,
  skipped: number,
): string {
  const on = proposals.filter(({ isOn }) => isOn);
  const elsewhere = on.filter(one => one.sheetId !== sheetId);
  const sheets = new Set(elsewhere.map(one => one.sheetId)).size;
  const apart = (verdict: Proposal['verdict']) =>
    proposals.filter(one => !one.isOn && one.verdict === verdict).length;
  const parts: [number, string][] = [
    [elsewhere.length, `on ${counted(sheets, 'other sheet')}`],
    [on.filter(({ sentTo }) => sentTo).length, 'sent to another item'],
    [apart('doubtful'), 'not sure'],
    [apart('legend'), 'in the legend'],
    [skipped, 'already counted'],
  ];
  const said = parts.filter(([count]) => count > 0).map(part => part.join(' '));
  const tags = [
    ...new Set(on.flatMap(one => (one.sentTo ? [] : one.tag || []))),
  ].sort();
  if (tags.length > 1 && tags.length <= on.length / 2) {
    said.unshift(`Tags differ: ${tags.slice(0, 4).join(', ')}`);
  }
  if (said.length > 0) {
    return said.join(' · ');
  }
  return proposals.length > 1
    ? 'Tap a match to leave it out, or the plan to add one'
    : 'No others found. Try a clearer one, boxed tightly.';
}
