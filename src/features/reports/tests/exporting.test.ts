import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { strFromU8, unzipSync } from 'fflate';
import { squareJob } from '../../../../test/support/builders';
import { Estimate } from '../../../../test/support/Estimate';
import {
  exporterFor,
  openPdf,
  wordsIn,
} from '../../../../test/support/exports';
import { markedPlans } from '../../../../test/support/markedPlans';
import { pdfOf } from '../../../../test/support/planFiles';
import { sampleBid } from '../../../../test/support/sampleBid';
import {
  standInPorts,
  type StandInPorts,
} from '../../../../test/standins/standInPorts';
import { StorageFullError } from '../../../shared/domain/errors';
import { transformPoint } from '../../../shared/domain/geometry/points';
import type { JobContents } from '../../../shared/domain/job/Job';
import { EXPORTS, type ExportKind } from '../application/exportKinds';
import { frameOf } from '../domain/plan/planFrame';

let ports: StandInPorts;

beforeEach(() => {
  ports = standInPorts();
});

async function exported(kind: ExportKind, job: JobContents) {
  const make = await exporterFor(ports, job);
  await make(kind);
  return ports.sharer.sent.at(-1)!.bytes;
}

test.each(Object.entries(EXPORTS))(
  '%s leaves only its file, and nothing when it fails',
  async (_, kind) => {
    const make = await exporterFor(
      ports,
      await markedPlans(ports, ['plain.pdf']),
    );
    const before = ports.files.paths;
    ports.files.failNextWrite();
    await expect(make(kind)).rejects.toThrow(StorageFullError);
    ports.sharer.outcome = new Error('No app takes it');
    await expect(make(kind)).rejects.toThrow('No app takes it');
    expect(ports.files.paths).toEqual(before);

    ports.sharer.outcome = 'sent';
    await make(kind);
    expect(ports.sharer.sent).toMatchObject([
      { name: `Maple Street - ${kind.noun}.${kind.format}` },
    ]);
    expect(ports.files.paths).toHaveLength(before.length + 1);
  },
);

describe('the marked-up plan', () => {
  test('opens with no password, and holds none', async () => {
    const bytes = await exported(
      EXPORTS.markedUpPlan,
      await markedPlans(ports, ['needs-password.pdf']),
    );
    expect((await wordsIn(bytes))[0]).toContain('KITCHEN');
    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(
      /bidset|\/Encrypt/,
    );
  });

  test('prints sheets of one size in one call, with repeats in the legend and no prices', async () => {
    await exported(
      EXPORTS.markedUpPlan,
      await markedPlans(ports, ['plain.pdf', 'cropped.pdf'], { repeats: 24 }),
    );
    expect(ports.printer.printed).toEqual([
      expect.stringContaining('2 EA × 24 = 48 EA'),
    ]);
    expect(ports.printer.printed[0]).not.toContain('$');
  });

  test.each([90, 180, 270] as const)(
    'turns the drawing and its markup together, by %i°',
    async turn => {
      const kitchenIn = async (job: JobContents) => {
        const pdf = await openPdf(await exported(EXPORTS.markedUpPlan, job));
        const { width, height } = await pdf.pageSize(0);
        const { box } = (await pdf.readText(0)).find(
          run => run.text === 'KITCHEN',
        )!;
        return [
          (box.x + box.width / 2) * width,
          (box.y + box.height / 2) * height,
        ];
      };
      const [x, y] = await kitchenIn(
        await markedPlans(ports, ['rotate-90.pdf']),
      );
      const turned = await markedPlans(ports, ['rotate-90.pdf'], { turn });
      const marked = transformPoint(frameOf(turned.sheets[0]).fromSheet, [
        2 * x,
        2 * y,
      ]);
      expect(await kitchenIn(turned)).toEqual(
        marked.map(at => expect.closeTo(at, 0)),
      );
    },
  );

  test('carries a long legend on to further pages, and keeps hidden layers hidden', async () => {
    const job = sampleBid(
      { items: 120 },
      {},
      { widthPx: 1584, heightPx: 1224 },
    );
    const plan = await pdfOf(1);
    const layer = plan.context.register(plan.context.obj({ Type: 'OCG' }));
    plan.catalog.set(
      PDFName.of('OCProperties'),
      plan.context.obj({ OCGs: [layer], D: { OFF: [layer] } }),
    );
    await ports.files.write(job.sheets[0].sourceFile, await plan.save());

    const result = await PDFDocument.load(
      await exported(EXPORTS.markedUpPlan, job),
    );
    expect(result.getPageCount()).toBeGreaterThan(1);
    expect(ports.printer.printed[0].match(/Duplex outlet/g)).toHaveLength(24);
    expect(String(result.catalog.get(PDFName.of('OCProperties')))).toMatch(
      /OFF \[ \d+ 0 R \]/,
    );
  });

  test('names a sheet whose drawing has gone', async () => {
    await expect(exported(EXPORTS.markedUpPlan, squareJob())).rejects.toThrow(
      /“Sheet S” couldn't be opened/,
    );
    expect(ports.files.paths).toEqual([]);
  });
});

test('the workbook has formulas with their results, frozen headers, and names as text', async () => {
  const bid = new Estimate();
  bid.markers(
    bid.item('count', { name: '=1+1', wastePct: 10, unitCost: 2 }),
    100,
  );
  bid.room(bid.item('area', { unitCost: 7.8 }), 10, 10);
  const parts = unzipSync(await exported(EXPORTS.workbook, bid.job.contents));
  const sheets = [1, 2, 3].map(n =>
    strFromU8(parts[`xl/worksheets/sheet${n}.xml`]),
  );
  expect(sheets[0]).toContain('<f>B9*C9</f><v>115.5</v>');
  expect(sheets[0]).toContain('<f>SUM(D6:D9)</f><v>1270.5</v>');
  expect(sheets[1]).toContain('<f>ROUNDUP(ROUND(D2*(1+E2),8),0)</f><v>110</v>');
  expect(sheets[1]).toContain('<f>F2*G2</f><v>220</v>');
  sheets.forEach(sheet => expect(sheet).toContain('state="frozen"'));
  expect(sheets.join()).not.toContain('1+1');
  expect(strFromU8(parts['xl/sharedStrings.xml'])).toContain('=1+1');
});
