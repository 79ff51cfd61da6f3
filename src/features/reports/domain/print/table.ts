import { LABEL, leading, SMALL } from './blocks';
import type { Block } from './flow';
import { clipped, figureAt, textAt, wrap } from './lettering';
import { box, INKS, type FlowMark, type Lettering } from './marks';

/** The first column holds names and takes the room that is left. These are the figures after it. */
export type Columns = readonly (readonly [title: string, width: number])[];

export interface TableRow {
  readonly name: string;
  /** For the last columns, so a total needs only its one figure. */
  readonly figures?: readonly string[];
  /** Small print under the row. */
  readonly details?: readonly string[];
  /** A `group` heads the rows after it, and is repeated on each page that they run onto. */
  readonly look?: keyof typeof LOOKS;
  readonly swatch?: string;
}

const LOOKS = {
  plain: { size: 8.5 },
  soft: { size: 8.5, colour: INKS.soft },
  group: { size: 8.5, bold: true },
  sum: { size: 8.5, bold: true },
  total: { size: 12, bold: true },
} satisfies Record<string, Lettering>;

const SIDE = 6;

function headerOf(title: string, columns: Columns, room: number): Block {
  let right = room - SIDE - columns.reduce((all, [, width]) => all + width, 0);
  return {
    height: 15,
    holdsNext: true,
    marks: [
      box(0, 13.6, room, 0.8, INKS.text),
      textAt(title.toUpperCase(), SIDE, 2, LABEL),
      ...columns.map(([name, width]) =>
        figureAt(name.toUpperCase(), (right += width), 2, LABEL),
      ),
    ],
  };
}

/** One block for each line of the row, so that even a page-long note finds room. */
function blocksOf(row: TableRow, columns: Columns, room: number): Block[] {
  const { look = 'plain', figures = [], details = [], swatch } = row;
  const lettering: Lettering = LOOKS[look];
  const isBand = look === 'group' || look === 'total';
  const pad = look === 'total' ? 7 : 3.5;
  const used = columns.slice(columns.length - figures.length);
  const left = SIDE + (swatch ? 11 : 0);
  let right = room - SIDE - used.reduce((all, [, width]) => all + width, 0);
  const lines = [
    ...wrap(row.name, right - left, lettering).map(
      text => [text, lettering] as const,
    ),
    ...details
      .flatMap(detail => (detail ? wrap(detail, room - left - 80, SMALL) : []))
      .map(text => [text, SMALL] as const),
  ];
  return lines.map(([text, letters], index) => {
    const [isFirst, isLast] = [index === 0, index === lines.length - 1];
    const y = (isFirst ? pad : 0) + letters.size * 0.1;
    const height = leading(letters) + pad * (+isFirst + +isLast);
    const marks: FlowMark[] = [textAt(text, left, y, letters)];
    if (isBand) {
      marks.push(box(0, 0, room, height, INKS.band));
    } else if (isLast) {
      marks.push(box(0, height - 0.4, room, 0.4, INKS.rule));
    }
    if (isFirst) {
      used.forEach(([, width], at) =>
        marks.push(
          figureAt(figures[at], (right += width), y, letters, width - 5),
        ),
      );
      if (swatch) {
        marks.push(box(SIDE, y + 2, 6.5, 6.5, swatch));
      }
    }
    return { height, marks, holdsNext: !isLast || look === 'group' };
  });
}

/** A table whose header, and the group that it is in, come again at the top of each page. */
export function* table(
  title: string,
  columns: Columns,
  rows: Iterable<TableRow>,
  room: number,
): Generator<Block> {
  const top = headerOf(title, columns, room);
  const continuing = (group: TableRow): Block => {
    const name = `${clipped(group.name, room - 100, LOOKS.group)[0]} (continued)`;
    const [{ marks, height }] = blocksOf({ ...group, name }, columns, room);
    return {
      height: top.height + height,
      marks: [
        ...top.marks,
        ...marks.map(mark => ({ ...mark, y: mark.y + top.height })),
      ],
    };
  };

  let header = top;
  let last = top;
  for (const row of rows) {
    // A sum alone at the top of a page would have nothing to be the sum of.
    const isSum = row.look === 'sum' || row.look === 'total';
    last = isSum ? { ...last, holdsNext: true } : last;
    header = row.look === 'group' ? top : header;
    const wide: Columns = row.look === 'total' ? [['', room / 2]] : columns;
    for (const block of blocksOf(row, wide, room)) {
      yield last;
      last = { ...block, header };
    }
    header = row.look === 'group' ? continuing(row) : isSum ? top : header;
  }
  yield last;
}
