import { expose, transfer } from 'comlink';
import { UnreadablePlanError } from '../../../application/ports/PlanRenderer';
import { Cancelled } from '../../../domain/errors';
import { WHOLE_PAGE } from '../../../domain/page';
import type { Cut } from '../pdfium/drawPage';
import type { OpenPlan } from './OpenPlan';
import { loadPdfium, openPdf } from './openPdf';
import { openPhoto } from './openPhoto';

/** Comes with every call, so that any worker, however new, can open the file for itself. */
interface PlanFile {
  readonly id: number;
  readonly file: Blob;
  readonly password: string | null;
}

const JPEG_QUALITY = 0.9;

const plans = new Map<number, OpenPlan>();
let interruptions = 0;

async function planOf({ id, file, password }: PlanFile): Promise<OpenPlan> {
  let plan = plans.get(id);
  if (!plan) {
    const start = await file
      .slice(0, 1024)
      .text()
      .catch(() => {
        throw new UnreadablePlanError();
      });
    plan = await (start.includes('%PDF-')
      ? openPdf(file, password)
      : openPhoto(file));
    plans.set(id, plan);
  }
  return plan;
}

/** Lets messages in, without the 4 ms that a timer would cost. */
const nextTask = () =>
  new Promise<void>(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });

function untilInterrupted() {
  const before = interruptions;
  return async () => {
    await nextTask();
    if (interruptions !== before) {
      throw new Cancelled();
    }
  };
}

/** One call at a time, apart from `interrupt`. */
const planWorker = {
  async warmUp() {
    await loadPdfium();
  },

  interrupt() {
    interruptions++;
  },

  async describe(source: PlanFile) {
    const { sourceType, pageCount } = await planOf(source);
    return { sourceType, pageCount };
  },

  /** All at once, since an import wants every one, and a trip to the worker for each adds up. */
  async pageSizes(source: PlanFile) {
    const plan = await planOf(source);
    return Array.from({ length: plan.pageCount }, (_, page) =>
      plan.pageSize(page),
    );
  },

  async drawBitmap(source: PlanFile, page: number, cut: Cut) {
    const pause = untilInterrupted();
    const canvas = await (await planOf(source)).drawCanvas(page, cut, pause);
    const bitmap = canvas.transferToImageBitmap();
    // Frees what the canvas still holds now, and not at the next garbage collection.
    canvas.width = 0;
    return transfer(bitmap, [bitmap]);
  },

  async drawJpeg(source: PlanFile, page: number, maxSide: number) {
    const pause = untilInterrupted();
    const plan = await planOf(source);
    const size = plan.pageSize(page);
    const fit = maxSide / Math.max(size.width, size.height);
    const scale = plan.sourceType === 'image' ? Math.min(fit, 1) : fit;
    const width = Math.max(1, Math.round(size.width * scale));
    const height = Math.max(1, Math.round(size.height * scale));
    const cut = { region: WHOLE_PAGE, width, height };
    const canvas = await plan.drawCanvas(page, cut, pause);
    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: JPEG_QUALITY,
    });
    const bytes = new Uint8Array(await jpeg.arrayBuffer());
    return transfer({ width, height, bytes }, [bytes.buffer]);
  },

  async readPixels(source: PlanFile, page: number, cut: Cut) {
    const pause = untilInterrupted();
    const image = await (await planOf(source)).readPixels(page, cut, pause);
    return transfer(image, [image.pixels.buffer]);
  },

  async readText(source: PlanFile, page: number) {
    return (await planOf(source)).readText(page);
  },

  close(id: number) {
    plans.get(id)?.close();
    plans.delete(id);
  },
};

export type PlanWorker = typeof planWorker;

expose(planWorker);
