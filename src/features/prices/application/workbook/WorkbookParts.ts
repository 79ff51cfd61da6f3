import { unzipSync } from 'fflate';
import { decode, Parser } from 'saxen';
import { Refusal } from '../../../../shared/domain/errors';
import { LIMITS } from '../../../../shared/domain/limits';

const SLICE_BYTES = 16_384;

/** Tags come without their prefix. `text` is what stands just before the closing tag. */
interface Visitor {
  open?(
    tag: string,
    attributes: () => Record<string, string | undefined>,
  ): void;
  close?(tag: string, text: string): void;
}

const bare = (name: string) => name.slice(name.indexOf(':') + 1);

/** The XML files in a workbook's zip. Each is parsed in slices, with a pause after each. */
export class WorkbookParts {
  private readonly names: string[] = [];
  private size = 0;
  private done = 0;

  constructor(
    private readonly zip: Uint8Array,
    private readonly reach: (fraction: number) => Promise<void>,
  ) {
    unzipSync(zip, {
      filter: ({ name, originalSize }) => {
        if (/\.(xml|rels)$/.test(name)) {
          this.names.push(name);
          this.size += originalSize;
        }
        return false;
      },
    });
    if (this.size > LIMITS.unpackedWorkbookBytes) {
      throw new Refusal(
        'This workbook is too large. Save just its sheet of prices as “CSV UTF-8”.',
      );
    }
  }

  async visit(path: string, { open, close }: Visitor): Promise<void> {
    if (!this.names.includes(path)) {
      throw new Error(`The workbook has no ${path}.`);
    }
    const bytes = unzipSync(this.zip, { filter: ({ name }) => name === path })[
      path
    ];
    let text = '';
    const parser = new Parser()
      .on('openTag', (tag, attributes) => {
        text = '';
        open?.(bare(tag), attributes);
      })
      .on('text', more => (text += decode(more)))
      .on('cdata', more => (text += more))
      .on('closeTag', tag => close?.(bare(tag), text));
    const decoder = new TextDecoder('utf-8', { fatal: true });
    for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
      const slice = bytes.subarray(at, at + SLICE_BYTES);
      parser.write(decoder.decode(slice, { stream: true }));
      this.done += slice.length;
      await this.reach(this.done / this.size);
    }
    parser.end();
  }
}
