import type { Page } from '@playwright/test';
import type { LineItem, Sheet } from '../../src/shared/domain/entities';
import { anItem, aProject, sheetS } from '../support/builders';
import { savedWay } from '../support/planFiles';
import { projectFileOf } from '../support/projectFiles';
import { openBoard, runningValue } from './board';
import { button, pickFiles, press } from './support';

/** `plain.pdf` has 36 px to the foot, and its living room is 16 × 14 ft. */
const PLAIN = { widthPx: 2448, heightPx: 1584, scaleUnitsPerPx: 1 / 36 };
export const LIVING = [
  [318, 262],
  [894, 262],
  [894, 766],
  [318, 766],
] as const;

interface House {
  readonly levels?: number;
  readonly sheet?: Partial<Sheet>;
  readonly items?: readonly Partial<LineItem>[];
}

/** Opens, at its Sheets tab, a project whose sheets "Level 1", "Level 2" and so on all show `plain.pdf`. */
export async function openHouse(
  page: Page,
  { levels = 2, sheet, items = [{ unitCost: 2 }] }: House = {},
): Promise<void> {
  const project = aProject();
  const job = {
    project,
    sheets: Array.from({ length: levels }, (_, sortOrder) =>
      sheetS(project, {
        ...PLAIN,
        name: `Level ${sortOrder + 1}`,
        sortOrder,
        nameIsTyped: true,
        ...sheet,
      }),
    ),
    lineItems: items.map(item => anItem(project, item)),
    measurements: [],
  };
  await page.goto('/');
  await pickFiles(button(page, 'Open project file'), {
    name: 'house.tallyrod',
    mimeType: '',
    buffer: Buffer.from(projectFileOf(job, savedWay('plain.pdf'))),
  });
  await press(page.getByRole('tab', { name: 'Sheets' }));
}

export async function openPlan(page: Page, house?: House) {
  await openHouse(page, house);
  await press(page.getByTestId('sheet-tile').first());
  return openBoard(page, PLAIN.widthPx);
}

export const shownFigure = async (page: Page): Promise<number> =>
  parseFloat(await runningValue(page).innerText());
