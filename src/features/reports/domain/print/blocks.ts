import type { Company } from '../../../../shared/domain/entities';
import { gap, type Block } from './flow';
import { clipped, figureAt, textAt, wrap } from './lettering';
import { box, INKS, type FlowMark, type Lettering } from './marks';

export const BODY: Lettering = { size: 9.5 };
export const SMALL: Lettering = { size: 7.5, colour: INKS.soft };
export const LABEL: Lettering = { size: 7, bold: true, colour: INKS.soft };

export const leading = ({ size }: Lettering): number => size * 1.42;

export const paragraph = (text: string, room: number, look = BODY): Block[] =>
  wrap(text, room, look).map((line, index, { length }) => ({
    height: line ? leading(look) : leading(look) / 2,
    marks: line ? [textAt(line, 0, 0, look)] : [],
    holdsNext: index === 0 && length > 1,
  }));

export const bullet = (text: string, room: number, look = BODY): Block[] =>
  wrap(text, room - 12, look).map((line, index, { length }) => ({
    height: leading(look) + (index === length - 1 ? 1.5 : 0),
    marks: [
      ...(index === 0 ? [textAt('•', 1, 0, look)] : []),
      textAt(line, 12, 0, look),
    ],
    holdsNext: index < length - 1,
  }));

export const heading = (text: string): Block[] => [
  gap(16),
  {
    height: 19,
    marks: [textAt(text, 0, 0, { size: 11, bold: true, colour: INKS.accent })],
    holdsNext: true,
  },
];

/** Labelled facts, side by side. One with no value is left out. */
export function facts(
  entries: readonly (readonly [label: string, value?: string | null])[],
  room: number,
): Block {
  const known = entries.filter(([, value]) => value);
  const width = room / Math.max(3, known.length);
  const marks = known.flatMap(([label, value], column) => [
    textAt(label.toUpperCase(), column * width, 0, LABEL),
    ...clipped(value ?? '', width - 4, BODY, 6).map((line, row) =>
      textAt(line, column * width, 11 + row * leading(BODY), BODY),
    ),
  ]);
  return {
    marks,
    height: Math.max(...marks.map(({ y }) => y)) + leading(BODY),
  };
}

const LOGO = { width: 170, height: 56 };
const INLINE_PICTURE = /^data:image\/(png|jpeg);base64,/;

/** The company's logo or name on the left, and its details on the right. Nothing, if none are set. */
export function letterhead(company: Company, room: number): Block[] {
  const { name, address, contact, licence } = company;
  // Any other address would make the printer fetch it.
  const logo =
    company.logo && INLINE_PICTURE.test(company.logo) && company.logo;
  const named = { size: logo ? 10.5 : 15, bold: true, colour: INKS.accent };
  const detail = { size: 8.5, colour: INKS.soft };
  const stacked = (parts: [string, Lettering][], isRight: boolean) => {
    const marks: FlowMark[] = [];
    let y = 0;
    for (const [text, look] of parts.filter(([words]) => words)) {
      for (const line of clipped(text, room / 2 - 4, look, 5)) {
        marks.push(
          isRight ? figureAt(line, room, y, look) : textAt(line, 0, y, look),
        );
        y += leading(look);
      }
    }
    return { marks, height: y };
  };
  const left: Block = logo
    ? { ...LOGO, marks: [{ type: 'picture', uri: logo, x: 0, y: 0, ...LOGO }] }
    : stacked([[name, named]], false);
  const right = stacked(
    [
      [logo ? name : '', named],
      [address, detail],
      [contact, detail],
      [licence && `Licence ${licence}`, detail],
    ],
    true,
  );
  const height = Math.max(left.height, right.height);
  const rule = box(0, height + 8, room, 1.5, INKS.accent);
  return height === 0
    ? []
    : [{ height: height + 26, marks: [...left.marks, ...right.marks, rule] }];
}

/** What the document is, and the project that it is for. */
export const title = (kind: string, project: string, room: number): Block[] => [
  ...paragraph(kind, room, { size: 21, bold: true }),
  ...paragraph(project, room, { size: 12.5, colour: INKS.soft }),
  gap(12),
];
