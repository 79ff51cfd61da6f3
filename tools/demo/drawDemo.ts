import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { writeFile } from 'node:fs/promises';
import {
  HOUSE_NAME,
  onPage,
  PAGE,
  PLAN_SET,
} from '../../src/features/demo/domain/planSet';
import { electricalPlan } from './electricalPlan';
import { floorPlan } from './floorPlan';
import { foundationPlan } from './foundationPlan';
import { NotesColumn } from './NotesColumn';
import { Pen } from './Pen';
import { roofPlan } from './roofPlan';
import { sheetFrame } from './sheetFrame';

const PLANS = {
  floor: floorPlan,
  electrical: electricalPlan,
  foundation: foundationPlan,
  roof: roofPlan,
};

async function drawDemo(): Promise<void> {
  // With no dates in it, the file changes only when the drawing does.
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(HOUSE_NAME);
  const regular = await document.embedFont(StandardFonts.Helvetica);
  const bold = await document.embedFont(StandardFonts.HelveticaBold);
  PLAN_SET.forEach(({ key }, index) => {
    const pen = new Pen({
      page: document.addPage([PAGE.width, PAGE.height]),
      regular,
      bold,
    });
    sheetFrame(pen, index);
    PLANS[key](pen.through(onPage), new NotesColumn(pen));
  });
  await writeFile('assets/demo/demo-house.pdf', await document.save());
}

drawDemo();
