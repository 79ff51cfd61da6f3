import type { GreyImage } from '../../../../shared/domain/page';
import type { Line } from './Line';

const SAMPLES = 20_000;

/** The value below which this share of a histogram lies. */
function levelAt(histogram: Uint32Array, share: number): number {
  let left = share * histogram.reduce((total, count) => total + count, 0);
  return histogram.findIndex(count => (left -= count) < 0);
}

/** Most of a reading's time goes here. With no JIT, a closure's values are quicker to reach than an object's. */
function sampler(
  { width, height, pixels }: GreyImage,
  pixel: number,
  paper: number,
  span: number,
) {
  const [lastColumn, lastRow] = [width - 1, height - 1];
  return (x: number, y: number): number => {
    const column = x / pixel - 0.5;
    const row = y / pixel - 0.5;
    if (column < 0 || row < 0 || column >= lastColumn || row >= lastRow) {
      return 0;
    }
    const left = column | 0;
    const top = row | 0;
    const i = top * width + left;
    let above = pixels[i];
    let below = pixels[i + width];
    const aboveStep = pixels[i + 1] - above;
    const belowStep = pixels[i + width + 1] - below;
    if ((aboveStep | belowStep) !== 0) {
      above += aboveStep * (column - left);
      below += belowStep * (column - left);
    }
    return (
      ((above === below ? above : above + (below - above) * (row - top)) -
        paper) /
      span
    );
  };
}

/** A grey image read as ink on paper, whether it is a print, a dim photo or white on blue. */
export class Ink {
  /** The change in grey from paper to full ink; negative for dark ink. */
  readonly span: number;

  /** The least change in ink, of 1, that is not the paper's grain. */
  readonly faintest: number;

  /** About 0 on paper and 1 on full ink. */
  readonly at: (x: number, y: number) => number;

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
    const paper = levelAt(greys, 0.5);
    const darker = paper - levelAt(greys, 0.002);
    const lighter = levelAt(greys, 0.998) - paper;
    const isNegative = paper < 150 && lighter > 3 * darker;
    this.span = isNegative ? Math.max(lighter, 80) : -Math.max(darker, 80);
    this.faintest = Math.min(
      0.25,
      Math.max(0.08, (6 * levelAt(steps, 0.35)) / Math.abs(this.span)),
    );
    this.at = sampler(image, pixel, paper, this.span);
  }

  /** The ink `far` along a line and `aside` to its right. */
  beside({ x, y, dx, dy }: Line, far: number, aside: number): number {
    return this.at(x + dx * far - dy * aside, y + dy * far + dx * aside);
  }
}
