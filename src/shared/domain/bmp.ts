const HEADER_BYTES = 54;

/** Each row of a BMP is padded to four bytes. */
export const bmpStride = (rowBytes: number): number =>
  Math.ceil(rowBytes / 4) * 4;

/**
 * What goes before the rows, top one first: one byte a pixel, which picks from a palette of 0xRRGGBB.
 * A picture made here is a BMP because packing it as PNG would take longer than drawing it.
 */
export function bmpHeader(
  width: number,
  height: number,
  palette: readonly number[],
): Uint8Array<ArrayBuffer> {
  const length = HEADER_BYTES + 4 * palette.length;
  const header = new DataView(new ArrayBuffer(length));
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, length + bmpStride(width) * height, true);
  header.setUint32(10, length, true);
  header.setUint32(14, HEADER_BYTES - 14, true);
  header.setInt32(18, width, true);
  header.setInt32(22, -height, true);
  header.setUint16(26, 1, true); // planes
  header.setUint16(28, 8, true); // bits a pixel
  header.setUint32(46, palette.length, true);
  palette.forEach((colour, index) =>
    header.setUint32(HEADER_BYTES + 4 * index, colour, true),
  );
  return new Uint8Array(header.buffer);
}
