import { aProject, sheetS } from '../../../../test/support/builders';
import { overviewOf, tilesOver } from '../../domain/tiles';
import { PlanPictures } from '../PlanPictures';
import { PlanShelf } from '../PlanShelf';
import type { PlanDocument, RegionRequest } from '../ports/PlanRenderer';

const sheet = sheetS(aProject());
const VIEW = { x: 300, y: 200, width: 250, height: 200 };
const drawing = () => new Promise(resolve => setImmediate(resolve));

function newCache() {
  const requests: RegionRequest[] = [];
  const inMemory = new Set<string>();
  async function renderRegion(_: number, request: RegionRequest) {
    const uri = `picture ${requests.push(request)}`;
    inMemory.add(uri);
    return { uri, release: () => inMemory.delete(uri) };
  }
  const open = async () => ({ renderRegion }) as unknown as PlanDocument;
  return {
    requests,
    inMemory,
    pictures: new PlanPictures(new PlanShelf({ open })),
  };
}

test('tiles cover the view at the density of the screen, and are not drawn while the overview will do', () => {
  const tiles = tilesOver(sheet, VIEW, 4);
  expect(
    Math.min(...tiles.map(({ region }) => region.x * sheet.widthPx)),
  ).toBeLessThanOrEqual(300);
  expect(
    Math.max(
      ...tiles.map(({ region }) => (region.y + region.height) * sheet.heightPx),
    ),
  ).toBeGreaterThanOrEqual(400);
  tiles.forEach(({ width, region }) =>
    expect(width / (region.width * sheet.widthPx)).toBeCloseTo(4),
  );
  expect(tilesOver(sheet, VIEW, 0.2)).toEqual([]);
});

test('work that nobody waits for is called off, and leaves nothing in memory', async () => {
  const { pictures, requests, inMemory } = newCache();
  pictures.hold(tilesOver(sheet, VIEW, 4))();
  await drawing();
  expect(new Set(requests.map(({ signal }) => signal?.aborted))).toEqual(
    new Set([true]),
  );
  expect(inMemory.size).toBe(0);
});

test('memory stays bounded through any amount of zooming, and the overview outlasts it', async () => {
  const { pictures, inMemory } = newCache();
  await pictures.warm(sheet);
  for (let density = 2; density < 20; density++) {
    const letGo = pictures.hold(tilesOver(sheet, VIEW, density));
    await drawing();
    letGo();
  }
  expect(inMemory.size).toBeLessThan(10);
  expect(pictures.uriOf(overviewOf(sheet))).toBe('picture 1');
});
