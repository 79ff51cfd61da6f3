import {
  degrees,
  grayscale,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { Facing } from '../../src/features/demo/domain/house';
import type { Spot } from '../../src/features/demo/domain/planSet';

/** Weights are in points, and greys run from 0 (black) to 1. */
interface Stroke {
  readonly weight?: number;
  readonly fill?: number;
  readonly dash?: number[];
}

interface Lettering {
  readonly size?: number;
  readonly bold?: boolean;
  readonly align?: 'left' | 'centre';
  /** Reads from the foot of the page upwards. */
  readonly upward?: boolean;
}

interface Paper {
  readonly page: PDFPage;
  readonly regular: PDFFont;
  readonly bold: PDFFont;
}

const AHEAD: Record<Facing, Spot> = {
  north: [0, -1],
  east: [1, 0],
  south: [0, 1],
  west: [-1, 0],
};

/** Draws in its own coordinates, which `place` turns into points from the page's top left. */
export class Pen {
  constructor(
    private readonly paper: Paper,
    private readonly place: (spot: Spot) => Spot = spot => spot,
    private readonly grey = 0,
  ) {}

  through(place: (spot: Spot) => Spot): Pen {
    return new Pen(this.paper, spot => this.place(place(spot)), this.grey);
  }

  /** For a symbol: the origin moves to `at`, and y runs the way it faces. */
  at([left, top]: Spot, faces: Facing = 'south'): Pen {
    const [dx, dy] = AHEAD[faces];
    return this.through(([x, y]) => [
      left + x * dy + y * dx,
      top - x * dx + y * dy,
    ]);
  }

  /** For another trade's work, shown as a background. */
  screened(): Pen {
    return new Pen(this.paper, this.place, 0.55);
  }

  line(spots: readonly Spot[], stroke?: Stroke): void {
    this.path(`M ${this.joined(spots)}`, stroke);
  }

  rule(x1: number, y1: number, x2: number, y2: number, stroke?: Stroke): void {
    this.path(`M ${this.place([x1, y1])} L ${this.place([x2, y2])}`, stroke);
  }

  shape(spots: readonly Spot[], stroke?: Stroke): void {
    this.path(`M ${this.joined(spots)} Z`, stroke);
  }

  box(
    left: number,
    top: number,
    right: number,
    bottom: number,
    stroke?: Stroke,
  ): void {
    this.shape(
      [
        [left, top],
        [right, top],
        [right, bottom],
        [left, bottom],
      ],
      stroke,
    );
  }

  oval([x, y]: Spot, across: number, down = across, stroke?: Stroke): void {
    const ends: Spot[] = [
      [x + across, y],
      [x, y + down],
      [x - across, y],
      [x, y - down],
    ];
    const curves = ends.map((from, i) =>
      this.quarter([x, y], from, ends[(i + 1) % 4]),
    );
    this.path(`M ${this.place(ends[0])} ${curves.join(' ')} Z`, stroke);
  }

  /** A quarter circle. */
  arc(centre: Spot, from: Spot, to: Spot, stroke?: Stroke): void {
    this.path(
      `M ${this.place(from)} ${this.quarter(centre, from, to)}`,
      stroke,
    );
  }

  /** A shallow curve, as wiring is drawn. */
  bow(from: Spot, to: Spot, stroke?: Stroke): void {
    const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
    const pull = (along: number) =>
      this.place([
        from[0] + dx * along + dy / 7,
        from[1] + dy * along - dx / 7,
      ]);
    this.path(
      `M ${this.place(from)} C ${pull(0.3)} ${pull(0.7)} ${this.place(to)}`,
      stroke,
    );
  }

  /** `spot` is level with the middle of the capitals. */
  text(
    words: string,
    spot: Spot,
    { size = 7, bold, align = 'centre', upward }: Lettering = {},
  ): void {
    const { page } = this.paper;
    const font = bold ? this.paper.bold : this.paper.regular;
    const [x, y] = this.place(spot);
    const back = align === 'left' ? 0 : font.widthOfTextAtSize(words, size) / 2;
    const drop = size * 0.36;
    page.drawText(words, {
      x: upward ? x + drop : x - back,
      y: page.getHeight() - y - (upward ? back : drop),
      rotate: degrees(upward ? 90 : 0),
      color: grayscale(this.grey),
      font,
      size,
    });
  }

  private joined(spots: readonly Spot[]): string {
    return spots.map(spot => this.place(spot)).join(' L ');
  }

  private quarter(centre: Spot, from: Spot, to: Spot): string {
    const handle = (end: Spot, other: Spot) =>
      this.place([
        end[0] + 0.5523 * (other[0] - centre[0]),
        end[1] + 0.5523 * (other[1] - centre[1]),
      ]);
    return `C ${handle(from, to)} ${handle(to, from)} ${this.place(to)}`;
  }

  private path(svg: string, { weight = 0.5, fill, dash }: Stroke = {}): void {
    const { page } = this.paper;
    page.drawSvgPath(svg, {
      x: 0,
      y: page.getHeight(),
      borderColor: grayscale(this.grey),
      borderWidth: weight,
      borderDashArray: dash,
      ...(fill !== undefined && {
        color: grayscale(this.grey + fill * (1 - this.grey)),
      }),
    });
  }
}
