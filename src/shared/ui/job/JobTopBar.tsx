import { TopBar, type TopBarProps } from '../kit/Page';
import { BidTotalText, UndoRedo } from './ProjectTopBar';

/** The head of a screen that edits the open project: the running total, Undo and Redo. */
export function JobTopBar(props: Pick<TopBarProps, 'title' | 'width'>) {
  return (
    <TopBar {...props} subtitle={<BidTotalText prefix="Bid total " />}>
      <UndoRedo />
    </TopBar>
  );
}
