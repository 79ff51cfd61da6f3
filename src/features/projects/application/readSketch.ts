import type { SaveQueue } from '../../../shared/application/SaveQueue';
import type { Sheet } from '../../../shared/domain/entities';

/** Reading more would keep Continue waiting, for shapes that are specks at this size. */
const MOST_SHAPES = 2000;

/** A project's items and what is measured on one sheet, or nothing for a very large project. */
export async function readSketch(saves: SaveQueue, { id, projectId }: Sheet) {
  const all = await saves.list('measurements', projectId, MOST_SHAPES + 1);
  const shapes = all.filter(({ sheetId }) => sheetId === id);
  if (all.length > MOST_SHAPES || shapes.length === 0) {
    return null;
  }
  const items = await saves.list('lineItems', projectId);
  return { shapes, items: items.sort((a, b) => a.sortOrder - b.sortOrder) };
}
