import {
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFObjectCopier,
  PDFPage,
} from '@cantoo/pdf-lib';
import type { Drawing } from '../../../../shared/domain/entities';
import { boxAround, type Box } from '../../../../shared/domain/geometry/points';
import { cornersOf } from '../../../../shared/domain/markup/paths';
import { quarterTurns, shownBox } from './pageSpace';

// Destructuring this would make Metro bundle a second pdf-lib, whose names match none of the first's.
const name = (text: string) => PDFName.of(text);

/** They would bring other pages along, or cut the legend off when it is printed. */
const LEFT_BEHIND = [
  'B',
  'AA',
  'Thumb',
  'PieceInfo',
  'StructParents',
  'BleedBox',
  'TrimBox',
  'ArtBox',
];

/** A link would bring its target page along, and a note that was cropped away could land on the legend. */
function belongsOn(shown: Box, note: PDFDict | undefined): boolean {
  const rect = note?.lookupMaybe(name('Rect'), PDFArray)?.asRectangle();
  if (!rect || note?.get(name('Subtype')) === name('Link')) {
    return false;
  }
  const both = boxAround([...cornersOf(shown), ...cornersOf(rect)]);
  return (
    both.width < shown.width + Math.abs(rect.width) &&
    both.height < shown.height + Math.abs(rect.height)
  );
}

/** Copies pages of one plan file into the marked-up plan as they are, with nothing decoded or drawn again. */
export class OriginalPages {
  private readonly copier: PDFObjectCopier;

  private constructor(
    private readonly source: PDFDocument,
    private readonly into: PDFDocument,
  ) {
    this.copier = PDFObjectCopier.for(source.context, into.context);
    this.keepLayers();
  }

  static async open(
    bytes: Uint8Array,
    password: string | null,
    into: PDFDocument,
  ): Promise<OriginalPages> {
    const source = await PDFDocument.load(bytes, {
      // A file that is only locked for editing opens with the empty password.
      password: password ?? '',
      parseSpeed: ParseSpeeds.Fast,
      updateMetadata: false,
    });
    return new OriginalPages(source, into);
  }

  /** Null if the page is not the shape that was measured, as markup would then land elsewhere. */
  add({ pageIndex, widthPx, heightPx }: Drawing): PDFPage | null {
    const original = this.source.getPage(pageIndex);
    const shown = shownBox(original);
    const { width, height } = shown;
    const shape = quarterTurns(original) % 2 ? height / width : width / height;
    if (!(Math.abs(shape / (widthPx / heightPx) - 1) < 0.005)) {
      return null;
    }
    LEFT_BEHIND.forEach(key => original.node.delete(name(key)));
    const notes = original.node.Annots();
    for (let at = (notes?.size() ?? 0) - 1; at >= 0; at--) {
      if (!belongsOn(shown, notes?.lookupMaybe(at, PDFDict))) {
        notes?.remove(at);
      }
    }
    const leaf = this.copier.copy(original.node);
    return this.into.addPage(
      PDFPage.of(leaf, this.into.context.register(leaf), this.into),
    );
  }

  /** Without the file's list of layers, those that the architect turned off would show. */
  private keepLayers(): void {
    const layersOf = ({ catalog }: PDFDocument) => {
      const layers = catalog.lookupMaybe(name('OCProperties'), PDFDict);
      const list = (within: PDFDict | undefined, key: string) =>
        within?.lookupMaybe(name(key), PDFArray)?.asArray() ?? [];
      const [all, view] = [
        list(layers, 'OCGs'),
        layers?.lookupMaybe(name('D'), PDFDict),
      ];
      const off =
        view?.get(name('BaseState')) === name('OFF')
          ? all.filter(layer => !list(view, 'ON').includes(layer))
          : list(view, 'OFF');
      return { all, off };
    };
    const [kept, more] = [layersOf(this.into), layersOf(this.source)];
    if (more.all.length > 0) {
      this.into.catalog.set(
        name('OCProperties'),
        this.into.context.obj({
          OCGs: [...kept.all, ...more.all.map(this.copier.copy)],
          D: { OFF: [...kept.off, ...more.off.map(this.copier.copy)] },
        }),
      );
    }
  }
}
