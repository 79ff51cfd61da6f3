import {
  mergeIntoTypedArray,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFObjectStreamParser,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { readSections, type Section } from './crossReferences';
import type { PdfBytes } from './PdfBytes';

type Value = PDFObject | undefined;

/** Looks up single objects of a PDF. pdf-lib parses each one, but by itself would want the whole file. */
export class PdfObjects {
  private readonly unpacked = new Map<number, Promise<PDFContext>>();

  private constructor(
    private readonly bytes: PdfBytes,
    private readonly sections: readonly Section[],
    private readonly password: string,
  ) {}

  static async open(
    bytes: PdfBytes,
    password: string | null,
  ): Promise<PdfObjects> {
    return new PdfObjects(bytes, await readSections(bytes), password ?? '');
  }

  inTrailer(key: string): Promise<Value> {
    return this.resolve(
      this.sections
        .map(({ trailer }) => trailer.get(PDFName.of(key)))
        .find(Boolean),
    );
  }

  entry(dict: Value, key: string): Promise<Value> {
    return this.resolve(
      dict instanceof PDFDict ? dict.get(PDFName.of(key)) : undefined,
    );
  }

  async list(dict: Value, key: string): Promise<Value[]> {
    const array = await this.entry(dict, key);
    return array instanceof PDFArray
      ? Promise.all(array.asArray().map(each => this.resolve(each)))
      : [];
  }

  async resolve(value: Value): Promise<Value> {
    if (!(value instanceof PDFRef)) {
      return value;
    }
    const place = await this.placeOf(value.objectNumber);
    if (!place || 'offset' in place) {
      return this.loose(value);
    }
    const { streamNumber } = place;
    const objects =
      this.unpacked.get(streamNumber) ?? this.unpack(streamNumber);
    this.unpacked.set(streamNumber, objects);
    return (await objects).lookup(value);
  }

  private async placeOf(objectNumber: number) {
    for (const section of this.sections) {
      const place = await section.placeOf(objectNumber);
      if (place) {
        return place;
      }
    }
    return null;
  }

  /** For what may not be packed, since unpacking needs it. */
  private async loose(value: Value): Promise<Value> {
    const place =
      value instanceof PDFRef && (await this.placeOf(value.objectNumber));
    return place && 'offset' in place
      ? this.bytes.valueAfter('obj', place.offset)
      : value;
  }

  private async unpack(streamNumber: number): Promise<PDFContext> {
    const stream = await this.loose(PDFRef.of(streamNumber));
    if (!(stream instanceof PDFRawStream)) {
      throw new Error('An object stream is missing.');
    }
    const { trailer } = this.sections[0];
    const lock = await this.loose(trailer.get(PDFName.of('Encrypt')));
    if (!lock) {
      await PDFObjectStreamParser.forStream(stream).parseIntoContext();
      return stream.dict.context;
    }
    // pdf-lib decrypts only whole files, so the stream is given a small file of its own with the same lock.
    const id = await this.loose(trailer.get(PDFName.of('ID')));
    const file = mergeIntoTypedArray(
      `%PDF-1.7\n${streamNumber} 0 obj\n`,
      bytesOf(stream),
      '\nendobj\ntrailer\n',
      bytesOf(trailer.context.obj({ Encrypt: lock, ID: id })),
    );
    const { password } = this;
    return (await PDFDocument.load(file, { password, updateMetadata: false }))
      .context;
  }
}

function bytesOf(object: PDFObject): Uint8Array {
  const bytes = new Uint8Array(object.sizeInBytes());
  object.copyBytesInto(bytes, 0);
  return bytes;
}
