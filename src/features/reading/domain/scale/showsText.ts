import type { GreyImage } from '../../../../shared/domain/page';

const LEAST_CONTRAST = 40;

/** Whether a run's box has print from end to end. Words that were painted over stay in the text layer. */
export function showsText({ width, height, pixels }: GreyImage): boolean {
  const upright = height > width;
  const [length, size] = upright ? [height, width] : [width, height];
  let printed = 0;
  let blank = 0;
  for (let along = 0; along < length; along++) {
    let [darkest, lightest] = [255, 0];
    for (let row = 0; row < size; row++) {
      const tone = pixels[upright ? along * width + row : row * width + along];
      darkest = Math.min(darkest, tone);
      lightest = Math.max(lightest, tone);
    }
    const isPrinted = lightest - darkest > LEAST_CONTRAST;
    blank = isPrinted ? 0 : blank + 1;
    printed += Number(isPrinted);
    if (blank > Math.max(length / 3, 1.5 * size)) {
      return false;
    }
  }
  return printed > length / 4;
}
