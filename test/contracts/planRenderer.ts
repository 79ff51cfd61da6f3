import { degrees, rgb } from '@cantoo/pdf-lib';
import { expect } from 'expect';
import { crc32 } from 'node:zlib';
import type { FileStore } from '../../src/shared/application/ports/FileStore';
import type { PlanRenderer } from '../../src/shared/application/ports/PlanRenderer';
import { pdfOf, savedWay, wallError } from '../support/planFiles';
import type { Contract } from './Contract';

interface Subject {
  readonly renderer: Pick<PlanRenderer, 'open'>;
  readonly files: FileStore;
}

const WHOLE_PAGE = { x: 0, y: 0, width: 1, height: 1 };

async function open(
  { renderer, files }: Subject,
  name: string,
  bytes = savedWay(name),
) {
  const path = `plans/${crc32(name)}`;
  await files.write(path, bytes);
  return renderer.open(path);
}

export const planRendererContract: Contract<Subject> = {
  async 'shows a turned, cropped or offset page upright, with its words in place'(
    subject,
  ) {
    for (const name of [
      'plain',
      'rotate-90',
      'rotate-270',
      'cropped',
      'centred-origin',
      'locked-for-editing',
    ]) {
      const plan = await open(subject, `${name}.pdf`);
      expect([plan.sourceType, plan.pageCount]).toEqual(['pdf', 1]);
      expect(await plan.pageSize(0)).toEqual({ width: 1224, height: 792 });
      expect(await wallError(plan)).toBeLessThan(0.001);
      const runs = await plan.readText(0);
      expect(runs.map(run => run.text)).toEqual(
        expect.arrayContaining(['BEDROOM 1', `26'-0"`, `SCALE: 1/4" = 1'-0"`]),
      );
      const box = runs.find(run => run.text === 'LIVING')?.box;
      expect(box?.x).toBeCloseTo(0.235, 2);
      expect(box?.y).toBeCloseTo(0.315, 2);
      await plan.close();
    }
  },

  async 'shows every kind of photo upright, on paper'(subject) {
    for (const name of [
      'plain.png',
      'transparent.png',
      'cmyk.jpg',
      'white-on-blue.jpg',
      'exif-turned.jpg',
    ]) {
      const photo = await open(subject, name);
      expect([photo.sourceType, photo.pageCount]).toEqual(['image', 1]);
      expect(await photo.pageSize(0)).toEqual({ width: 2550, height: 1650 });
      expect(await wallError(photo)).toBeLessThan(0.0015);
      expect(await photo.readText(0)).toEqual([]);
      await photo.close();
    }
  },

  async 'writes a page as a JPEG, and never enlarges a photo'(subject) {
    for (const [name, maxSide, width, height] of [
      ['rotate-90.pdf', 1700, 1700, 1100],
      ['exif-turned.jpg', 6000, 2550, 1650],
      ['over-6000-px.png', 1700, 1700, 1100],
    ] as const) {
      const plan = await open(subject, name);
      expect(await plan.renderPage(0, maxSide, 'plans/page.jpg')).toEqual({
        width,
        height,
      });
      const start = await subject.files.read('plans/page.jpg', {
        offset: 0,
        length: 2,
      });
      expect([...start]).toEqual([0xff, 0xd8]);
      const written = await subject.renderer.open('plans/page.jpg');
      expect(await wallError(written)).toBeLessThan(0.002);
      await Promise.all([plan.close(), written.close()]);
    }
  },

  async 'keeps apart words that stand apart, at any angle'(subject) {
    const pdf = await pdfOf(1, page => {
      page.drawText('ROOM 101', { x: 100, y: 300, size: 10 });
      page.drawText('ROOM 102', { x: 200, y: 300, size: 10 });
      page.drawText('RAMP DOWN', {
        x: 400,
        y: 300,
        size: 10,
        rotate: degrees(30),
      });
    });
    const plan = await open(subject, 'words', await pdf.save());
    const words = (await plan.readText(0)).map(run => run.text);
    expect(words.sort()).toEqual(['RAMP DOWN', 'ROOM 101', 'ROOM 102']);
    await plan.close();
  },

  async 'places a region exactly on a page that is no whole number of points'(
    subject,
  ) {
    const pdf = await pdfOf(1, page => {
      page.setSize(100.9, 50.9);
      page.drawRectangle({
        x: 0,
        y: 0,
        width: 50.45,
        height: 51,
        color: rgb(0, 0, 0),
      });
    });
    const plan = await open(subject, 'half black', await pdf.save());
    const { pixels } = await plan.readPixels(0, {
      region: { x: 0.4, y: 0.4, width: 0.2, height: 0.1 },
      width: 1000,
      height: 1,
    });
    expect(
      Math.abs(pixels.filter(grey => grey < 128).length - 500),
    ).toBeLessThanOrEqual(1);
    await plan.close();
  },

  async 'asks for a password until it is right'(subject) {
    await subject.files.write('plans/locked', savedWay('needs-password.pdf'));
    for (const password of [null, 'wrong']) {
      await expect(
        subject.renderer.open('plans/locked', password),
      ).rejects.toThrow('password-protected');
    }
    const plan = await subject.renderer.open('plans/locked', 'bidset');
    expect(await wallError(plan)).toBeLessThan(0.001);
    await plan.close();
  },

  async 'refuses a broken or missing file'(subject) {
    const refusal = "This file couldn't be opened";
    for (const name of ['cut-short', 'empty', 'login-page']) {
      await expect(open(subject, `broken-${name}.pdf`)).rejects.toThrow(
        refusal,
      );
    }
    await expect(subject.renderer.open('plans/gone')).rejects.toThrow(refusal);
  },

  async 'refuses an oversized image from its header'(subject) {
    const png = Buffer.from(savedWay('plain.png'));
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await expect(open(subject, 'huge', new Uint8Array(png))).rejects.toThrow(
      'over 250 megapixels',
    );
  },

  async 'drops work that is called off, and carries on'(subject) {
    const plan = await open(subject, 'plain.pdf');
    const request = { region: WHOLE_PAGE, width: 340, height: 220 };
    const work = new AbortController();
    work.abort();
    await expect(
      plan.renderRegion(0, { ...request, signal: work.signal }),
    ).rejects.toBeDefined();
    expect((await plan.renderRegion(0, request)).uri).toMatch(/^\w+:/);
    await plan.close();
  },
};
