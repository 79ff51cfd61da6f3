import { useEffect, useRef, useState } from 'react';
import type { Sheet } from '../../../../shared/domain/entities';
import { stopIfCancelled } from '../../../../shared/domain/errors';
import type { Box } from '../../../../shared/domain/geometry/points';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import { useService } from '../../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../../shared/ui/kit';
import { SYMBOL_FINDER, type Match, type Pattern } from '../../../reading';
import {
  notYetCounted,
  proposalsOf,
  type Proposal,
} from '../../domain/proposals';
import { useOpenSheet } from '../useOpenSheet';
import { useToolState } from '../useToolState';

export interface Found {
  /** Of a circle that takes in the symbol, in sheet pixels. */
  readonly radius: number;
  readonly proposals: readonly Proposal[];
  /** Matches at places that were counted before. */
  readonly skipped: number;
  readonly sheetIds: readonly string[];
}

/** A search for a boxed symbol: how far it has come, and what it has found. */
export function useSymbolSearch() {
  const { sheet } = useOpenSheet();
  const job = useJob(open => open);
  const finder = useService(SYMBOL_FINDER);
  const [found, setFound, foundNow] = useToolState<Found | null>(null);
  const [progress, setProgress] = useState<{
    label: string;
    fraction: number;
  } | null>(null);
  /** Too large to keep with what was found, so a review that is taken up again has none. */
  const [pattern, setPattern] = useState<Pattern | null>(null);
  const [wasEmpty, setEmpty] = useState(false);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const stop = () => {
    running.current?.abort();
    setProgress(null);
  };

  async function run(search: (signal: AbortSignal) => Promise<void>) {
    stop();
    running.current = new AbortController();
    const { signal } = running.current;
    await search(signal).catch(showFailure);
    if (!signal.aborted) {
      stop();
    }
  }

  function reporting(label: string, signal: AbortSignal, done = 0, outOf = 1) {
    const onProgress = (share: number) => {
      if (!signal.aborted) {
        setProgress({ label, fraction: (done + share) / outOf });
      }
    };
    onProgress(0);
    return { signal, onProgress };
  }

  function gather(so: Found, sheetId: string, matches: readonly Match[]) {
    const fresh = notYetCounted(proposalsOf(matches, sheetId), job, so.radius);
    setFound({
      ...so,
      proposals: [...so.proposals, ...fresh],
      skipped: so.skipped + matches.length - fresh.length,
      sheetIds: [...so.sheetIds, sheetId],
    });
  }

  return {
    found,
    foundNow,
    resume: setFound,
    progress,
    wasEmpty,
    stop,
    clear() {
      stop();
      setFound(null);
    },
    revise(change: (proposals: readonly Proposal[]) => Proposal[]) {
      const now = foundNow();
      setFound(now && { ...now, proposals: change(now.proposals) });
    },
    start: (box: Box) =>
      run(async signal => {
        setEmpty(false);
        const options = reporting('Searching this sheet', signal);
        const result = await finder.findLike(sheet, box, options);
        stopIfCancelled(signal);
        setEmpty(!result);
        if (result) {
          const { width, height } = result.pattern.box;
          const radius = Math.hypot(width, height) / 2;
          setPattern(result.pattern);
          gather(
            { radius, proposals: [], skipped: 0, sheetIds: [] },
            sheet.id,
            result.matches,
          );
        }
      }),
    goOn:
      pattern &&
      ((sheets: readonly Sheet[]) =>
        run(async signal => {
          for (const [i, other] of sheets.entries()) {
            const label = `Searching ${other.name} (${i + 1} of ${sheets.length})`;
            const options = reporting(label, signal, i, sheets.length);
            const matches = await finder.findMore(other, pattern, options);
            const now = foundNow();
            stopIfCancelled(signal);
            if (now) {
              gather(now, other.id, matches);
            }
          }
        })),
  };
}

export type SymbolSearch = ReturnType<typeof useSymbolSearch>;
