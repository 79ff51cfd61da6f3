import Forward from 'lucide-react-native/icons/forward';
import GalleryThumbnails from 'lucide-react-native/icons/gallery-thumbnails';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import type { LineItem } from '../../../../shared/domain/entities';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import { addMatches } from '../../application/addMatches';
import { addShapes } from '../../application/addShapes';
import { MoveToItemDialog } from '../../components/items/MoveToItemDialog';
import { MatchMarks } from '../../components/matches/MatchMarks';
import { MatchStrip } from '../../components/matches/MatchStrip';
import { SearchSheetsDialog } from '../../components/matches/SearchSheetsDialog';
import { itemFor } from '../../domain/activeItem';
import {
  nearestProposal,
  summaryOf,
  tapped,
  type Proposal,
} from '../../domain/proposals';
import type { Face } from '../Face';
import { useChoices } from '../useChoices';
import { useOpenSheet, useReadings } from '../useOpenSheet';
import { useTarget } from '../useTarget';
import type { Found, SymbolSearch } from './useSymbolSearch';

/** In screen pixels. */
const TAP_REACH = 14;

/** The face of Find matches once something is found; null until then. */
export function useMatchReview(search: SymbolSearch): Face<Found> | null {
  const { sheet } = useOpenSheet();
  const { item, name, colour, isJustMeasuring, add } = useTarget('count');
  const { quantity } = useReadings();
  const { choose, activate } = useChoices(choices => ({
    choose: choices.set,
    activate: choices.activate,
  }));
  const job = useJob(open => open);
  const sheets = useJob(open => open.sheets);
  const [receiver, setReceiver] = useState<LineItem | null>(null);
  const [strip, setStrip] = useState<'doubtful' | 'all' | null>('doubtful');
  const [asking, setAsking] = useState<'item' | 'sheets' | null>(null);
  if (!search.found) {
    return null;
  }
  const { proposals, radius, skipped, sheetIds } = search.found;
  const unsearched = sheets.filter(({ id }) => !sheetIds.includes(id));
  const doubtful = proposals
    .filter(({ verdict }) => verdict !== 'sure')
    .reverse();
  const shown = strip === 'all' ? proposals : doubtful;
  const sentTo = receiver?.id ?? null;

  const flip = ({ centre }: Proposal) =>
    search.revise(all =>
      all.map(one => (one.centre === centre ? tapped(one, sentTo) : one)),
    );
  const askWhereTo = () => {
    // The active item is fixed first, or an item made in the dialog would take every match.
    if (!item) {
      add('New item', (now, to) => addShapes(now, to, []));
    }
    const keeper = itemFor(job, 'count', item?.id);
    if (keeper) {
      activate(keeper);
      setAsking('item');
    }
  };
  const discard = () => {
    search.clear();
    setReceiver(null);
    setStrip('doubtful');
  };
  const accept = () => {
    const on = search.foundNow()?.proposals.filter(({ isOn }) => isOn) ?? [];
    const sent = on.filter(one => one.sentTo).length;
    const toast = `Added ${quantity('count', on.length - sent)} to ${name}${sent > 0 ? `, and sent ${sent} to another item` : ''}`;
    const isSettled =
      on.length === 0 ||
      isJustMeasuring ||
      add('Find matches', (now, to) => addMatches(now, to, on), toast) !== null;
    if (isSettled) {
      discard();
    }
    return isSettled;
  };

  return {
    value: quantity('count', proposals.filter(({ isOn }) => isOn).length),
    hint: receiver
      ? `Tap those that go to ${receiver.name}: ${proposals.filter(one => one.sentTo === sentTo).length} so far`
      : summaryOf(proposals, sheet.id, skipped),
    hands: {
      onTap({ at, zoom }) {
        const reach = Math.max(radius, TAP_REACH / zoom);
        const hit = nearestProposal(proposals, sheet.id, at, reach);
        if (hit) {
          flip(hit);
        } else {
          search.revise(all => [
            ...all,
            {
              centre: at,
              sheetId: sheet.id,
              verdict: 'sure',
              tag: '',
              isOn: true,
              sentTo,
            },
          ]);
        }
      },
    },
    overlay: view => (
      <MatchMarks
        view={view}
        proposals={proposals.filter(({ sheetId }) => sheetId === sheet.id)}
        radius={radius}
        colour={colour}
      />
    ),
    panel: strip && shown.length > 0 && (
      <MatchStrip
        title={
          strip === 'all'
            ? 'All matches, least alike first'
            : 'Not sure. Tap those that count.'
        }
        proposals={shown}
        radius={radius}
        onTap={flip}
        onClose={() => setStrip(null)}
      />
    ),
    chips: [
      proposals.length > 0 && {
        label: 'Review all',
        icon: GalleryThumbnails,
        isOn: strip === 'all',
        run: () => setStrip(strip === 'all' ? 'doubtful' : 'all'),
      },
      !isJustMeasuring && {
        label: receiver ? 'Stop sending' : 'Send some…',
        icon: Forward,
        run: () => (receiver ? setReceiver(null) : askWhereTo()),
      },
      !!search.goOn &&
        unsearched.length > 0 && {
          label: 'Other sheets',
          icon: Layers,
          run: () => setAsking('sheets'),
        },
    ],
    dialog: (
      <>
        {asking === 'item' && (
          <MoveToItemDialog
            kind="count"
            fromId={item?.id}
            onClose={() => setAsking(null)}
            onPick={picked => {
              setReceiver(picked);
              setStrip('all');
            }}
          />
        )}
        {asking === 'sheets' && search.goOn && (
          <SearchSheetsDialog
            sheets={unsearched}
            onSearch={search.goOn}
            onClose={() => setAsking(null)}
          />
        )}
      </>
    ),
    done: () => accept() && choose({ mode: null }),
    cancel: discard,
    leave: accept,
  };
}
