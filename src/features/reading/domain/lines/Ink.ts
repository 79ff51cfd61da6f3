import type { GreyImage } from '../../../../shared/domain/page';

const SAMPLES = 20_000;

/** The value below which this share of a histogram lies. */
function levelAt(histogram: Uint32Array, share: number): number {
  let left = share * histogram.reduce((total, count) => total + count, 0);
  return histogram.findIndex(count => (left -= count) < 0);
}

/** A grey image read as ink on paper, whether it is a print, a dim photo or white on blue. */
export class Ink {
  /** The change in grey from paper to full ink; negative for dark ink. */
  readonly span: number;

  /** The least change in ink, of 1, that is not the paper's grain. */
  readonly faintest: number;

  private readonly paper: number;

  /** Places are given in any unit of length, of which `pixel` is one pixel's side. */
  constructor(
    readonly image: GreyImage,
    readonly pixel: number,
  ) {
    const { pixels } = image;
    const [greys, steps] = [new Uint32Array(256), new Uint32Array(256)];
    const stride = Math.floor(pixels.length / SAMPLES) | 1;
    for (let i = 0; i < pixels.length; i += stride) {
      greys[pixels[i]]++;
      steps[Math.abs(pixels[i] - pixels[Math.max(0, i - 2)])]++;
    }
    this.paper = levelAt(greys, 0.5);
    const darker = this.paper - levelAt(greys, 0.002);
    const lighter = levelAt(greys, 0.998) - this.paper;
    const isNegative = this.paper < 150 && lighter > 3 * darker;
    this.span = isNegative ? Math.max(lighter, 80) : -Math.max(darker, 80);
    this.faintest = Math.min(
      0.25,
      Math.max(0.08, (6 * levelAt(steps, 0.35)) / Math.abs(this.span)),
    );
  }

  /** About 0 on paper and 1 on full ink. */
  at(x: number, y: number): number {
    const { width, height, pixels } = this.image;
    const column = x / this.pixel - 0.5;
    const row = y / this.pixel - 0.5;
    if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) {
      return 0;
    }
    const left = column | 0;
    const top = row | 0;
    const i = top * width + left;
    const share = column - left;
    const above = pixels[i] + (pixels[i + 1] - pixels[i]) * share;
    const below =
      pixels[i + width] + (pixels[i + width + 1] - pixels[i + width]) * share;
    return (above + (below - above) * (row - top) - this.paper) / this.span;
  }
}
