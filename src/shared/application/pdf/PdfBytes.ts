import {
  arrayAsString,
  PDFContext,
  PDFObjectParser,
  type PDFObject,
} from '@cantoo/pdf-lib';

const BLOCK_BYTES = 16_384;
const LARGEST_OBJECT_BYTES = 16_777_216;

/** A PDF too large to hold, read a block at a time. */
export class PdfBytes {
  private readonly blocks = new Map<number, Promise<Uint8Array>>();

  constructor(
    readonly size: number,
    private readonly readRange: (
      offset: number,
      length: number,
    ) => Promise<Uint8Array>,
  ) {}

  async textAt(offset: number, length: number): Promise<string> {
    return arrayAsString(await this.at(offset, length));
  }

  /** The first value after `keyword`. Nothing says how long it is, so more is read until its end shows. */
  async valueAfter(
    keyword: 'obj' | 'trailer',
    offset: number,
  ): Promise<PDFObject> {
    const ending = keyword === 'obj' ? 'endobj' : 'startxref';
    for (let length = 1024; length <= LARGEST_OBJECT_BYTES; length *= 4) {
      const bytes = await this.at(offset, length);
      const text = arrayAsString(bytes);
      if (text.includes(ending) || bytes.length < length) {
        const start = text.indexOf(keyword) + keyword.length;
        return PDFObjectParser.forBytes(
          bytes.subarray(start),
          PDFContext.create(),
        ).parseObject();
      }
    }
    throw new Error('A PDF object has no end.');
  }

  private async at(offset: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.min(length, this.size - offset));
    for (let done = 0; done < bytes.length;) {
      const within = (offset + done) % BLOCK_BYTES;
      const start = offset + done - within;
      const block =
        this.blocks.get(start) ?? this.readRange(start, BLOCK_BYTES);
      this.blocks.set(start, block);
      bytes.set(
        (await block).subarray(within, within + bytes.length - done),
        done,
      );
      done += BLOCK_BYTES - within;
    }
    return bytes;
  }
}
