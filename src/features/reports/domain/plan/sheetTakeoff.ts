import type { Measurement, Sheet } from '../../../../shared/domain/entities';
import { looksOf, type ItemLook } from '../../../../shared/domain/markup/looks';
import { linesByTrade } from '../../../../shared/domain/pricing/breakdown';
import type { Line, Piece } from '../../../../shared/domain/quantities/Line';
import { cutOutsAmong } from '../../../../shared/domain/quantities/measure';
import type { Estimate } from '../Estimate';

/** What one item has drawn on one sheet. */
export interface DrawnItem {
  readonly line: Line;
  readonly tradeName: string;
  readonly look: ItemLook;
  readonly pieces: Piece[];
}

export interface SheetTakeoff {
  readonly sheet: Sheet;
  /** In the trades' order. */
  readonly items: DrawnItem[];
  /** By the id of the area that they are holes in. */
  readonly cutOuts: ReadonlyMap<string, readonly Measurement[]>;
}

/** The sheets that have something drawn on them, or every sheet while none has. */
export function sheetTakeoffs({
  sheets,
  lines,
  trades,
  drawn,
}: Estimate): SheetTakeoff[] {
  const looks = looksOf(
    lines.map(line => line.item),
    trades,
  );
  const takeoffs = new Map<string | null, SheetTakeoff>(
    sheets.map(sheet => [
      sheet.id,
      { sheet, items: [], cutOuts: cutOutsAmong(drawn.get(sheet.id) ?? []) },
    ]),
  );
  for (const group of linesByTrade(lines, trades)) {
    for (const line of group.lines) {
      const look = looks.get(line.item.id);
      for (const piece of line.source.pieces) {
        const { sheetId, lineItemId } = piece.measurement;
        const items = takeoffs.get(sheetId)?.items;
        if (look && items && lineItemId === line.item.id) {
          if (items.at(-1)?.line !== line) {
            items.push({ line, look, tradeName: group.trade.name, pieces: [] });
          }
          items.at(-1)?.pieces.push(piece);
        }
      }
    }
  }
  const measured = [...takeoffs.values()].filter(
    ({ items }) => items.length > 0,
  );
  return measured.length > 0 ? measured : [...takeoffs.values()];
}
