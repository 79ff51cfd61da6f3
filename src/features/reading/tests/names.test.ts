import { savedWay } from '../../../../test/support/planFiles';
import type { TextRun } from '../../../shared/domain/page';
import { slicedWork } from '../infrastructure/background/phone/slicedWork';
import { openPlan } from './draughtsman';

const SHEET = { widthPx: 5000, heightPx: 3400 };

/** Placed back from the bottom right corner, in sheet pixels. */
function run(
  text: string,
  left: number,
  up: number,
  size = 14,
  upright = false,
): TextRun {
  const length = 0.7 * size * text.length;
  return {
    text,
    box: {
      x: 1 - left / SHEET.widthPx,
      y: 1 - up / SHEET.heightPx,
      width: (upright ? size : length) / SHEET.widthPx,
      height: (upright ? length : size) / SHEET.heightPx,
    },
  };
}

const PLAN = ['KITCHEN', 'A-501', 'D12', '101', 'BATH', 'W3', 'HALL', 'UP'].map(
  (text, i) => run(text, 4200 - 350 * i, 2400 - 150 * i),
);

const read = (runs: readonly TextRun[], sheet = SHEET) =>
  slicedWork.run('readSheetText', { runs, sheet });

const nameOf = async (...block: TextRun[]) =>
  (await read([...PLAN, ...block])).name;

test.each(['plain.pdf', 'rotate-90.pdf', 'cropped.pdf', 'half-size-print.pdf'])(
  '%s is A-101 Floor Plan, and is found by its rooms',
  async file => {
    const { document, sheet } = await openPlan(savedWay(file));
    const { name, searchText } = await read(await document.readText(0), sheet);
    expect(name).toBe('A-101 Floor Plan');
    expect(searchText).toContain('BEDROOM 2');
  },
);

test('a larger revision, job number or paper size is not the sheet number', async () => {
  expect(
    await nameOf(
      run('REV 2', 300, 400, 60),
      run('PROJECT NO.', 700, 300, 10),
      run('P-2041', 700, 280, 44),
      run('SIZE', 300, 300, 10),
      run('A1', 300, 280, 44),
      run('SHEET NO.', 700, 160, 10),
      run('M2.1', 690, 135, 30),
      run('2ND FLOOR', 700, 560, 24),
      run('HVAC PLAN', 700, 525, 24),
    ),
  ).toBe('M2.1 2nd Floor HVAC Plan');
});

test('a block with no captions is read by size and place, with its title up the side', async () => {
  expect(
    await nameOf(
      run('S-201', 320, 160, 56),
      run('FOUNDATION PLAN', 260, 620, 26, true),
      run('Harbour Architects', 180, 1500, 40, true),
    ),
  ).toBe('S-201 Foundation Plan');
});

test.each([
  ['Zeichnungs-Nr.', 'Planinhalt', '4711-EG-03', 'Grundriss Erdgeschoss'],
  ['N° de plan', 'Titre', '1024', 'Réseaux enterrés'],
  ['Tekeningnummer:', 'Onderwerp:', 'E-PL-03-B1', 'Verlichting'],
  ['Nº de plano', 'Título', 'IE.04', 'Instalación eléctrica'],
])(
  'the caption %s marks the number',
  async (numberIs, titleIs, number, title) => {
    expect(
      await nameOf(
        run(titleIs, 1000, 300, 10),
        run(title, 1000, 280, 20),
        run('Datum', 1000, 160, 10),
        run('03.10.2019', 1000, 140, 20),
        run(numberIs, 500, 160, 10),
        run(number, 500, 140, 20),
      ),
    ).toBe(`${number} ${title}`);
  },
);

test("a legend's first row and a view's own title give way to the title block", async () => {
  expect(
    await nameOf(
      run('Omschrijving', 450, 1030, 19),
      run('Intercom', 450, 995, 15),
      run('02 tweede verdieping', 2020, 480, 45),
      run('Project:', 1120, 265, 10),
      run('Bouwveld Noord', 1030, 268, 19),
      run('Installatie:', 1120, 236, 10),
      run('2e Verdieping', 1030, 240, 19),
      run('Tekeningnummer:', 290, 105, 10),
      run('E-PL-03-02', 190, 80, 18),
    ),
  ).toBe('E-PL-03-02 2e Verdieping');
});

test("a template's words in a cell left unfilled are no caption for the number below", async () => {
  expect(
    await nameOf(
      run('Project Number', 900, 330, 12),
      run('Project Number', 560, 330, 18),
      run('A-201', 620, 290, 44),
    ),
  ).toBe('A-201');
});

test('a title is told from the address above it in the same type', async () => {
  expect(
    await nameOf(
      run('Lake House', 500, 600, 28),
      run('12 Shore Lane', 500, 557, 28),
      run('Quarry Bay', 500, 514, 34),
      run('Site Plan for', 500, 458, 28),
      run('Surveyor', 500, 415, 28),
      run('C-101', 500, 200, 44),
    ),
  ).toBe('C-101 Site Plan for Surveyor');
});

test('a captioned title may be double-spaced', async () => {
  expect(
    await nameOf(
      run('Title:', 1100, 300, 10),
      run('Ductwork', 1000, 300, 20),
      run('Level 2', 1000, 248, 20),
      run('M-102', 300, 120, 44),
    ),
  ).toBe('M-102 Ductwork Level 2');
});

test('a caption may share its run with the number', async () => {
  expect(await nameOf(run('DWG NO: C - 300', 500, 150))).toBe('C-300');
});

test('a page with no title block has no name', async () => {
  expect(await nameOf()).toBeNull();
  expect(
    await nameOf(run('REV 2', 300, 150, 60), run('12/03/2024', 600, 150, 30)),
  ).toBeNull();
  expect(await read([])).toMatchObject({
    name: null,
    searchText: '',
  });
});
