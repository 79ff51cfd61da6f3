import type { EmbeddedScale } from '../../../../shared/domain/page';
import type { Measured } from '../../domain/scale/agreements';
import { stripFor } from '../../domain/scale/measureDimension';
import type { ScaleReading } from '../../domain/scale/ScaleOffer';
import type { StatedScale } from '../../domain/scale/scaleNotes';
import { showsText } from '../../domain/scale/showsText';
import type { OpenSheet } from '../OpenSheet';
import { readGrey } from '../readGrey';

const MOST_NOTES = 24;
const MOST_TRIED = 60;
/** Measuring stops once this many dimensions have shown both of their ends. */
const ENOUGH = 24;
/** A page that is very slow to draw gets fewer of its dimensions measured. */
const PATIENCE_MS = 6000;
/** Text is drawn about this high, at which its ticks and arrows show too. */
const LETTER_PIXELS = 14;

const zoomFor = (size: number) => Math.min(3, LETTER_PIXELS / size);

export async function readScale(
  { sheet, document, work }: OpenSheet,
  embedded: readonly EmbeddedScale[],
  signal?: AbortSignal,
): Promise<ScaleReading> {
  const runs = await document.readText(sheet.pageIndex);
  const said = await work.run(
    'readScaleText',
    { runs, embedded, sheet },
    { signal },
  );

  const isShown = async ({ box }: StatedScale) => {
    const zoom = zoomFor(Math.min(box.width, box.height));
    return showsText(
      (await readGrey(document, sheet, box, zoom, signal)).image,
    );
  };
  const stated: StatedScale[] = [];
  for (const scale of said.stated.slice(0, MOST_NOTES)) {
    if (scale.source === 'file' || (await isShown(scale))) {
      stated.push(scale);
    }
  }

  const measured: Measured[] = [];
  const until = Date.now() + PATIENCE_MS;
  let ticked = 0;
  for (const printed of said.lengths.slice(0, MOST_TRIED)) {
    const strip = stripFor(printed, Math.max(sheet.widthPx, sheet.heightPx));
    const zoom = zoomFor(printed.size);
    const patch = await readGrey(document, sheet, strip, zoom, signal);
    const spans = await work.run(
      'measureDimension',
      { patch, text: printed },
      { signal },
    );
    measured.push({ printed, spans });
    ticked += Number(spans.some(span => span.hasEnds));
    const isOverdue = Date.now() > until && measured.length >= ENOUGH / 2;
    if (ticked === ENOUGH || isOverdue) {
      break;
    }
  }
  const weighed = await work.run(
    'offerScales',
    { stated, measured, sheet },
    { signal },
  );
  return { ...weighed, looksReduced: said.looksReduced };
}
