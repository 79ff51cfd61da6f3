import type { Box } from '../../../../shared/domain/geometry/points';
import type { GreyImage } from '../../../../shared/domain/page';
import { median } from '../median';
import type { Patch } from '../Patch';
import type { Work } from '../Work';
import { FAINTEST, mapEdges } from './EdgeMap';
import { isolate } from './isolate';
import { patternOf, type Pattern } from './Pattern';

/** Paper is the commonest tone, and ink pulls the mean its own way. */
function hasLightInk({ pixels }: GreyImage): boolean {
  const step = Math.ceil(pixels.length / 2000);
  const tones = Array.from(
    { length: Math.floor(pixels.length / step) },
    (_, i) => pixels[i * step],
  );
  const paper = median(tones);
  const mean = tones.reduce((sum, tone) => sum + tone, 0) / tones.length;
  return paper < 128 && mean > paper;
}

/** Null when the box holds nothing that could be a symbol. The patch must show its surroundings too. */
export function* learnSymbol(given: {
  patch: Patch;
  box: Box;
  words: readonly Box[];
}): Work<Pattern | null> {
  const { image, zoom, box: covers } = given.patch;
  const inkIsLight = hasLightInk(image);
  const map = yield* mapEdges(image, FAINTEST, inkIsLight);
  const inMap = ({ x, y, width, height }: Box) => ({
    x: (x - covers.x) * zoom - 0.5,
    y: (y - covers.y) * zoom - 0.5,
    width: width * zoom,
    height: height * zoom,
  });
  const boxed = inMap(given.box);
  const words = given.words.map(inMap);
  const sample = { map, covers, zoom, inkIsLight, boxed, words };
  return yield* patternOf(sample, yield* isolate(map, boxed));
}
