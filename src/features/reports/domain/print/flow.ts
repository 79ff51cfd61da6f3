import { clipped, figureAt, textAt } from './lettering';
import { box, INKS, type FlowMark, type PageSize } from './marks';

const MARGIN = 46;
const FOOT = 56;
const SHORT_PASSAGE = 220;

/** A strip across the page that is never split. Its marks are placed from its own top left. */
export interface Block {
  readonly height: number;
  readonly marks: readonly FlowMark[];
  /** Stays on a page with the block that follows, where there is room for that. */
  readonly holdsNext?: boolean;
  /** Printed above it when it starts a page. */
  readonly header?: Block;
}

/** A document before it is split into pages. Its blocks are made as they are asked for. */
export interface Flow {
  readonly paper: PageSize;
  /** What every page says at its foot. */
  readonly footer: string;
  readonly blocks: Iterable<Block>;
}

export const roomOn = (paper: PageSize): number => paper.widthPt - 2 * MARGIN;

export const gap = (height: number): Block => ({ height, marks: [] });

const heightOf = (blocks: readonly Block[]) =>
  blocks.reduce((height, block) => height + block.height, 0);

/** Keeps a short table or passage on one page. A long one would leave too much of the page before it empty. */
export function together(...blocks: Block[]): Block[] {
  return heightOf(blocks) > SHORT_PASSAGE
    ? blocks
    : blocks.map((block, index) => ({
        ...block,
        holdsNext: index < blocks.length - 1,
      }));
}

function* runsOf(blocks: Iterable<Block>): Generator<Block[]> {
  let run: Block[] = [];
  for (const block of blocks) {
    run.push(block);
    if (!block.holdsNext) {
      yield run;
      run = [];
    }
  }
  yield run;
}

/** One page at a time, so that a long document can be set between frames. */
export function* pagesOf({ paper, blocks }: Flow): Generator<FlowMark[]> {
  const bottom = paper.heightPt - FOOT;
  let page: FlowMark[] = [];
  let y = MARGIN;
  const place = ({ marks, height }: Block) => {
    marks.forEach(mark =>
      page.push({ ...mark, x: mark.x + MARGIN, y: mark.y + y }),
    );
    y += height;
  };

  for (const run of runsOf(blocks)) {
    const whole = heightOf(run);
    const opening = run.find(block => block.marks.length > 0);
    for (const block of run) {
      const needs =
        block === opening && whole < bottom / 2 ? whole : block.height;
      if (y + needs > bottom && block.marks.length > 0) {
        yield page;
        page = [];
        y = MARGIN;
        place(block.header ?? gap(0));
      }
      place(block);
    }
  }
  yield page;
}

export function footerOf(
  { paper, footer }: Flow,
  index: number,
  count: number,
): FlowMark[] {
  const look = { size: 7.5, colour: INKS.soft };
  const [room, y] = [roomOn(paper), paper.heightPt - 38];
  return [
    box(MARGIN, y - 6, room, 0.5, INKS.rule),
    textAt(clipped(footer, room - 90, look)[0], MARGIN, y, look),
    figureAt(`Page ${index + 1} of ${count}`, MARGIN + room, y, look),
  ];
}
