const HEADER_BYTES = 54;

/** Each row of a BMP is padded to four bytes. */
export const bmpStride = (rowBytes: number): number =>
  Math.ceil(rowBytes / 4) * 4;

/**
 * What goes before the rows, top one first: blue, green and red, or with a palette of 0xRRGGBB one byte a pixel.
 * Pictures for the screen are BMPs because packing one as PNG would take longer than drawing it.
 */
export function bmpHeader(
  width: number,
  height: number,
  palette: readonly number[] = [],
): Uint8Array<ArrayBuffer> {
  const length = HEADER_BYTES + 4 * palette.length;
  const bytesPerPixel = palette.length > 0 ? 1 : 3;
  const header = new DataView(new ArrayBuffer(length));
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, length + bmpStride(width * bytesPerPixel) * height, true);
  header.setUint32(10, length, true);
  header.setUint32(14, HEADER_BYTES - 14, true);
  header.setInt32(18, width, true);
  header.setInt32(22, -height, true);
  header.setUint16(26, 1, true); // planes
  header.setUint16(28, 8 * bytesPerPixel, true);
  header.setUint32(46, palette.length, true);
  palette.forEach((colour, index) =>
    header.setUint32(HEADER_BYTES + 4 * index, colour, true),
  );
  return new Uint8Array(header.buffer);
}
