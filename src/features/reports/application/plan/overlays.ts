import {
  PDFDocument,
  PDFObjectCopier,
  PDFPage,
  PDFStream,
  type PDFRef,
} from '@cantoo/pdf-lib';

/** A printed page of markup, ready to be brought into the marked-up plan. */
export interface Overlay {
  readonly height: number;
  /** As a form that another page can draw. */
  asForm(): Promise<PDFRef>;
  asPageAt(index: number): void;
}

export async function overlaysIn(
  bytes: Uint8Array,
  plan: PDFDocument,
): Promise<Overlay[]> {
  const printed = await PDFDocument.load(bytes, { updateMetadata: false });
  const { context } = plan;
  // One copier for all the pages, so that they go on sharing their fonts.
  const { copy } = PDFObjectCopier.for(printed.context, context);

  async function formOf(page: PDFPage): Promise<PDFRef> {
    const contents = page.node.Contents();
    // embedPage unpacks and packs the content again, which only a page in several streams needs.
    if (contents instanceof PDFStream) {
      return context.register(copy(contents));
    }
    const embedded = await plan.embedPage(page);
    await embedded.embed();
    return embedded.ref;
  }

  return printed.getPages().map(page => ({
    height: page.getHeight(),
    async asForm() {
      const resources = page.node.Resources();
      const entries = context.obj({
        Type: 'XObject',
        Subtype: 'Form',
        BBox: [0, 0, page.getWidth(), page.getHeight()],
        Resources: resources && copy(resources),
        // Only a group is blended as a whole. Otherwise a printer's white paper would cover the drawing.
        Group: { S: 'Transparency', I: true, CS: 'DeviceRGB' },
      });
      const form = await formOf(page);
      const { dict } = context.lookup(form, PDFStream);
      entries.asMap().forEach((value, key) => dict.set(key, value));
      return form;
    },
    asPageAt(index) {
      const leaf = copy(page.node);
      plan.insertPage(index, PDFPage.of(leaf, context.register(leaf), plan));
    },
  }));
}
