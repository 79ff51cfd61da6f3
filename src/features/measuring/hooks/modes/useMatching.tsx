import { INK } from '../../../../shared/ui/board';
import { SampleBox } from '../../components/matches/MatchMarks';
import { SearchProgress } from '../../components/matches/SearchProgress';
import { Handles } from '../../components/marks/Handles';
import type { Face } from '../Face';
import { useOpenSheet } from '../useOpenSheet';
import { useBoxing } from './useBoxing';
import { useMatchReview } from './useMatchReview';
import {
  useSymbolSearch,
  type Found,
  type SymbolSearch,
} from './useSymbolSearch';

/** Boxing, searching or reviewing. */
function useStage(search: SymbolSearch): Face<Found> {
  const { corner, box, hands, clear } = useBoxing(search.start);
  const review = useMatchReview(search);

  if (search.progress) {
    return {
      value: review?.value ?? 'Searching…',
      hint: review
        ? 'So far. Cancel keeps these.'
        : 'Turned and mirrored ones too',
      overlay: review?.overlay,
      panel: <SearchProgress {...search.progress} />,
      cancel: search.stop,
      leave: review?.leave,
    };
  }
  return (
    review ?? {
      value: 'Box one symbol',
      hint: corner
        ? 'Tap the opposite corner'
        : 'Zoom in and drag round a clear one, or tap two corners',
      problem:
        search.wasEmpty && !corner && !box
          ? 'No symbol in that box. Draw it close round one.'
          : null,
      hands,
      overlay: view => (
        <>
          {box && <SampleBox view={view} box={box} />}
          {corner && (
            <Handles
              view={view}
              points={[corner]}
              colour={INK.guide}
              radius={3}
            />
          )}
        </>
      ),
      cancel: corner ? clear : undefined,
    }
  );
}

/** Find matches: the user boxes one symbol, and reviews the others that are found. */
export function useMatching(): Face<Found> {
  const { sheet } = useOpenSheet();
  const search = useSymbolSearch();
  return {
    ...useStage(search),
    draft: search.found ?? undefined,
    resume: (kept, move) =>
      search.resume({
        ...kept,
        proposals: kept.proposals.map(one =>
          one.sheetId === sheet.id ? { ...one, centre: move(one.centre) } : one,
        ),
      }),
  };
}
