import type { Cut, Rows } from '../pdfium/drawPage';

const HEADER_BYTES = 54;

/** Puts a header on rows of blue, green and red. Packing a tile as PNG would take longer than drawing it. */
export function bmpOf({ bytes }: Rows, { width, height }: Cut): Blob {
  const header = new DataView(new ArrayBuffer(HEADER_BYTES));
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, HEADER_BYTES + bytes.length, true);
  header.setUint32(10, HEADER_BYTES, true);
  header.setUint32(14, HEADER_BYTES - 14, true);
  header.setInt32(18, width, true);
  header.setInt32(22, -height, true); // top row first
  header.setUint16(26, 1, true); // planes
  header.setUint16(28, 24, true); // bits a pixel
  return new Blob([header, bytes as Uint8Array<ArrayBuffer>], {
    type: 'image/bmp',
  });
}
