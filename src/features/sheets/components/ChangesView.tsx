import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Measurement, Sheet } from '../../../shared/domain/entities';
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
import { useComparison, type WholeComparison } from '../hooks/useComparison';
import { OUTLINE_COLOUR, Outlines, RevisionBoard } from './RevisionBoard';
import { RevisionLayout } from './RevisionLayout';

const LEGEND = [
  ['Removed', CHANGE_COLOURS.removed],
  ['Added', CHANGE_COLOURS.added],
  ['Same', CHANGE_COLOURS.same],
  ['Measured', OUTLINE_COLOUR],
];

interface Props extends PropsWithChildren, Pick<Sheet, 'turn'> {
  pair: DrawingPair;
  comparison: WholeComparison;
  measurements: readonly Measurement[];
  movedBy?: Transform;
  actions?: ReactNode;
}

/** Old and new in two colours, under the sheet's measurements. */
export function ChangesView({
  pair,
  comparison: { picture, hasFailed, isLinedUp },
  turn,
  measurements,
  movedBy,
  actions,
  children,
}: Props) {
  const { after } = pair;
  const board = (
    <RevisionBoard key={after.pageIndex} drawing={after} turn={turn}>
      {(view, isLoupe) => (
        <>
          {picture && !isLoupe && (
            <Changes pair={pair} whole={picture} view={view} />
          )}
          <Outlines view={view} measurements={measurements} movedBy={movedBy} />
        </>
      )}
    </RevisionBoard>
  );
  const isApart = !!picture && !isLinedUp;
  const verdict = hasFailed
    ? "The two drawings can't be compared. Check that the measurements sit on their walls."
    : !picture
      ? 'Comparing the two drawings, to show what the revision has changed.'
      : isApart
        ? 'The drawings do not line up. The plan has moved, or this is another sheet.'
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
  const { picture: close } = useComparison(pair, boxInView(view));
  return (
    <BoardLayer view={view}>
      <OnSheet view={view}>
        <SheetPicture picture={whole} zoom={view.zoom} />
        {close && <SheetPicture picture={close} zoom={view.zoom} />}
      </OnSheet>
    </BoardLayer>
  );
}
