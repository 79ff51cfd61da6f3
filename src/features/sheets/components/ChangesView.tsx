import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type {
  Drawing,
  Measurement,
  Sheet,
} from '../../../shared/domain/entities';
import type { Transform } from '../../../shared/domain/geometry/points';
import {
  BoardLayer,
  boxInView,
  OnSheet,
  SheetPicture,
  type BoardView,
} from '../../../shared/ui/board';
import { Dot, Note, Text } from '../../../shared/ui/kit';
import type { Comparison } from '../application/compareDrawings';
import type { DrawingPair } from '../application/readPair';
import { CHANGE_COLOURS } from '../domain/twoColours';
import { useComparison } from '../hooks/useComparison';
import { OUTLINE_COLOUR, Outlines, RevisionBoard } from './RevisionBoard';
import { RevisionLayout } from './RevisionLayout';

const LEGEND = [
  ['Removed', CHANGE_COLOURS.removed],
  ['Added', CHANGE_COLOURS.added],
  ['Same', CHANGE_COLOURS.same],
  ['Measured', OUTLINE_COLOUR],
];

interface Props extends PropsWithChildren, Pick<Sheet, 'turn'> {
  drawing: Drawing;
  /** Null while the two are being lined up. */
  pair: DrawingPair | null;
  isApart?: boolean;
  measurements: readonly Measurement[];
  movedBy?: Transform;
  actions?: ReactNode;
}

/** Old and new in two colours, under the sheet's measurements. */
export function ChangesView({
  drawing,
  pair,
  isApart = false,
  turn,
  measurements,
  movedBy,
  actions,
  children,
}: Props) {
  const picture = useComparison(pair);
  const board = (
    <RevisionBoard key={drawing.pageIndex} drawing={drawing} turn={turn}>
      {(view, isLoupe) => (
        <>
          {pair && picture && !isLoupe && (
            <Changes pair={pair} whole={picture} view={view} />
          )}
          <Outlines view={view} measurements={measurements} movedBy={movedBy} />
        </>
      )}
    </RevisionBoard>
  );
  const hasFailed = picture === null;
  const verdict = hasFailed
    ? "The two drawings can't be compared. Check that the measurements sit on their walls."
    : !picture
      ? 'Comparing the two drawings, to show what the revision has changed.'
      : isApart
        ? 'The drawings do not line up. If this is the right sheet, press Line up and mark two points.'
        : 'The drawings line up. Check any measurement near red or blue.';
  return (
    <RevisionLayout board={board} actions={actions}>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {LEGEND.map(([label, colour]) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <Dot colour={colour} />
            <Text>{label}</Text>
          </View>
        ))}
      </View>
      <Note message={verdict} warning={hasFailed || isApart} />
      {children}
    </RevisionLayout>
  );
}

function Changes({
  pair,
  whole,
  view,
}: {
  pair: DrawingPair;
  whole: Comparison;
  view: BoardView;
}) {
  const close = useComparison(pair, boxInView(view));
  return (
    <BoardLayer view={view}>
      <OnSheet view={view}>
        <SheetPicture picture={whole} zoom={view.zoom} />
        {close && <SheetPicture picture={close} zoom={view.zoom} />}
      </OnSheet>
    </BoardLayer>
  );
}
