import type { Pen } from './Pen';

const LEFT = 900;
const RIGHT = 1072;

/** Fills the column beside the title block, from the top down. */
export class NotesColumn {
  private y = 20;

  constructor(private readonly pen: Pen) {}

  heading(words: string): void {
    this.y += 22;
    this.pen.text(words, [LEFT, this.y], {
      size: 9,
      bold: true,
      align: 'left',
    });
    this.y += 8;
    this.pen.rule(LEFT, this.y, RIGHT, this.y, { weight: 1 });
  }

  /** Each note breaks its lines at a newline. */
  notes(heading: string, notes: readonly string[]): void {
    this.heading(heading);
    notes.forEach((note, i) => {
      this.y += 3;
      this.write(`${i + 1}.`, 0, 9);
      for (const line of note.split('\n')) {
        this.write(line, 10, 9);
        this.y += 9;
      }
    });
    this.y += 6;
  }

  schedule(heading: string, rows: readonly (readonly string[])[]): void {
    const columns = [0, 26, 80, 150];
    this.heading(heading);
    [['MARK', 'SIZE', 'TYPE', 'QTY'], ...rows].forEach((row, i) => {
      this.pen.box(LEFT, this.y, RIGHT, this.y + 14, {
        weight: 0.35,
        fill: i === 0 ? 0.9 : undefined,
      });
      columns.forEach((x, column) => {
        this.pen.rule(LEFT + x, this.y, LEFT + x, this.y + 14, {
          weight: 0.35,
        });
        this.write(row[column], x + 3, 7);
      });
      this.y += 14;
    });
  }

  /** A row of a legend. */
  symbol(words: string, draw: (pen: Pen) => void): void {
    draw(
      this.pen.through(([x, y]) => [
        LEFT + 16 + 1.5 * x,
        this.y + 15 + 1.5 * y,
      ]),
    );
    this.write(words, 46, 15);
    this.y += 23;
  }

  /** Makes room for a detail, and gives a pen for it at 1.5 points to its unit. */
  figure(heading: string, height: number): Pen {
    this.heading(heading);
    const top = this.y + 12;
    this.y += height;
    return this.pen.through(([x, y]) => [LEFT + 1.5 * x, top + 1.5 * y]);
  }

  private write(words: string, indent: number, down: number): void {
    this.pen.text(words, [LEFT + indent, this.y + down], {
      size: 6.5,
      align: 'left',
    });
  }
}
