/** Enough work to be worth another worker's start. */
const CHARACTERS_IN_PART = 400_000;

/** A long document as up to `most` shorter ones, each with the same head and a run of its pages. */
export function partsOf(html: string, most: number): string[] {
  const [head, ...sections] = html.split(/(?=<section>|<\/body>)/);
  const tail = sections.pop();
  const count = Math.min(most, Math.ceil(html.length / CHARACTERS_IN_PART));
  const each = Math.ceil(sections.length / count);
  const parts = [];
  while (sections.length > 0) {
    parts.push(head + sections.splice(0, each).join('') + tail);
  }
  return parts;
}

export async function joined(
  printing: readonly Promise<Uint8Array>[],
): Promise<Uint8Array> {
  if (printing.length === 1) {
    return printing[0];
  }
  const [{ PDFDocument }, parts] = await Promise.all([
    import('@cantoo/pdf-lib'),
    Promise.all(printing),
  ]);
  const [whole, ...others] = await Promise.all(
    parts.map(part => PDFDocument.load(part, { updateMetadata: false })),
  );
  for (const other of others) {
    (await whole.copyPages(other, other.getPageIndices())).forEach(page =>
      whole.addPage(page),
    );
  }
  return whole.save();
}
