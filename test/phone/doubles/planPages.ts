import sharp from 'sharp';
import type {
  Cut,
  Size,
  Spec,
  Word,
} from '../../../modules/plan-pages/src/NativePlanPages';
import {
  LockedPlanError,
  OversizedImageError,
  type PlanDocument,
} from '../../../src/shared/application/ports/PlanRenderer';
import type { TextRun } from '../../../src/shared/domain/page';
import { NodePlanRenderer } from '../../standins/NodePlanRenderer';
import { device, failure } from '../device';

/* Our own native module, over PDFium and sharp. It shows what the adapter does with the answers, not that the native code gives them. */

const renderer = new NodePlanRenderer({
  read: async path => device.read(path),
  write: async (path, bytes) => device.write(path, bytes),
});
const plans = new Map<number, PlanDocument>();
let lastId = 0;

function planAt(id: number): PlanDocument {
  const plan = plans.get(id);
  if (!plan) {
    throw failure('CLOSED', 'The plan has been closed.');
  }
  return plan;
}

/** Native code reads the header of a photo of any size. */
async function headerOnly(path: string) {
  const { width, height } = await sharp(device.read(path), {
    limitInputPixels: false,
  }).metadata();
  const header: Partial<PlanDocument> = {
    pageCount: 1,
    pageSize: async () => ({ width, height }),
    close: async () => {},
  };
  return header as PlanDocument;
}

async function open(path: string, kind: string, password = '') {
  const plan = await renderer.open(path, password || null).catch(error => {
    if (error instanceof LockedPlanError) {
      throw failure(device.isOld ? 'CANNOT_UNLOCK' : 'LOCKED', 'Locked.');
    }
    return error instanceof OversizedImageError ? headerOnly(path) : null;
  });
  if (!plan || (plan.sourceType ?? 'image') !== kind) {
    throw failure('UNREADABLE', 'The file could not be read.');
  }
  plans.set(++lastId, plan);
  return { id: lastId, pageCount: plan.pageCount };
}

const draw = (
  id: number,
  page: number,
  { pixelsAcross: width, pixelsDown: height, ...region }: Cut,
) => planAt(id).readPixels(page, { region, width, height });

/** Shares a run's box out among its words. */
function wordsIn(
  { text, box }: TextRun,
  page: Size,
): Omit<Word, 'startsLine'>[] {
  const [x, width] = [box.x * page.width, box.width * page.width];
  const [y, height] = [box.y * page.height, box.height * page.height];
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => {
    const [before, share] = [index / text.length, word.length / text.length];
    return width >= height
      ? { text: word, x: x + before * width, y, width: share * width, height }
      : {
          text: word,
          x,
          y: y + before * height,
          width,
          height: share * height,
        };
  });
}

export default {
  openPdf: (path, password) => open(path, 'pdf', password),
  openPhoto: path => open(path, 'image'),

  async pageSize(id, page) {
    const { width, height } = await planAt(id).pageSize(page);
    return device.os === 'android'
      ? { width: Math.trunc(width), height: Math.trunc(height) }
      : { width, height };
  },

  async drawJpeg(id, page, cut, path) {
    const { pixels, ...size } = await draw(id, page, cut);
    const jpeg = await sharp(Buffer.from(pixels), {
      raw: { ...size, channels: 1 },
    })
      .jpeg({ quality: 90 })
      .toBuffer();
    if (device.isFull) {
      throw failure('NO_SPACE', 'No space left on device');
    }
    device.write(path, jpeg);
  },

  drawGrey: async (id, page, cut) =>
    Buffer.from((await draw(id, page, cut)).pixels).toString('base64'),

  async readWords(id, page) {
    const size = await planAt(id).pageSize(page);
    const runs = device.isOld ? [] : await planAt(id).readText(page);
    // A system's line takes in all that is level, however far apart.
    return runs
      .flatMap(run => wordsIn(run, size))
      .map((word, i, words) => ({
        ...word,
        startsLine:
          i > 0 &&
          Math.abs(word.y - words[i - 1].y) > 1 &&
          (word.x !== words[i - 1].x || word.width !== words[i - 1].width),
      }));
  },

  async closePlan(id) {
    await plans.get(id)?.close();
    plans.delete(id);
  },
} satisfies Spec;
