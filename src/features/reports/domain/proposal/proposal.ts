import { parseISO } from 'date-fns/parseISO';
import { baseLines } from '../../../../shared/domain/pricing/breakdown';
import type { Estimate } from '../Estimate';
import {
  BODY,
  bullet,
  facts,
  heading,
  letterhead,
  paragraph,
  SMALL,
  title,
} from '../print/blocks';
import { gap, roomOn, together, type Block, type Flow } from '../print/flow';
import { clipped, textAt } from '../print/lettering';
import { box, INKS, PAPERS } from '../print/marks';
import { awaitsPrice } from './clientPrices';
import { alternatesTable, priceTable } from './priceTables';
import { wordingOf } from './wording';

/** Each plan file with its sheets, then each addendum with those that it revised. */
function drawingsOf({ sheets, notation }: Estimate): string[] {
  const [originals, addenda] = [
    new Map<string, string[]>(),
    new Map<string, string[]>(),
  ];
  for (const sheet of sheets) {
    const name =
      sheet.repeats > 1
        ? `${sheet.name} (typical of ${sheet.repeats})`
        : sheet.name;
    [...sheet.superseded, sheet].forEach(({ fileName }, issue) => {
      const received = sheet.superseded[issue - 1]?.replacedAt;
      const [list, source] = received
        ? [
            addenda,
            `Addendum ${fileName}, received ${notation.date(parseISO(received))}`,
          ]
        : [originals, fileName];
      list.set(source, [...(list.get(source) ?? []), name]);
    });
  }
  return [...originals, ...addenda].map(
    ([source, names]) => `${source}: ${names.join(', ')}`,
  );
}

function signatures(parties: readonly string[], room: number): Block {
  const width = (room - 32) / 2;
  const party = { ...BODY, bold: true };
  return {
    height: 78,
    marks: parties.flatMap((name, index) => {
      const x = index * (room - width);
      return [
        textAt(clipped(`For ${name}`, width, party)[0], x, 12, party),
        box(x, 60, width - 84, 0.6, INKS.text),
        textAt('Signature', x, 64, SMALL),
        box(x + width - 72, 60, 72, 0.6, INKS.text),
        textAt('Date', x + width - 72, 64, SMALL),
      ];
    }),
  };
}

function* blocksOf(estimate: Estimate, room: number): Generator<Block> {
  const { project, settings, notation, today } = estimate;
  const wording = wordingOf(project.proposal, today);
  const day = (text: string) => notation.date(parseISO(text));
  const prose = (name: string, text: string) =>
    text ? together(...heading(name), ...paragraph(text, room)) : [];
  const bullets = (points: readonly string[]) =>
    points.flatMap(point => bullet(point, room));
  const list = (name: string, points: readonly string[]) =>
    points.length > 0 ? together(...heading(name), ...bullets(points)) : [];
  const pointsOf = (text: string) =>
    text
      .split('\n')
      .map(line => line.replace(/^\s*[-*•]\s+/, '').trim())
      .filter(Boolean);
  const leadingIn = (blocks: Block[]) =>
    blocks.map(block => ({ ...block, holdsNext: true }));

  yield* letterhead(settings.company, room);
  yield* title(wording.title, project.name, room);
  yield facts(
    [
      ['Prepared for', project.client],
      ['Site', wording.site],
      ['Date', day(wording.date)],
      ['Valid until', day(wording.validUntil)],
    ],
    room,
  );
  yield* prose('Scope of work', wording.scope);
  yield* priceTable(estimate, wording.pricesBy, room);
  const unpriced = baseLines(estimate.lines).filter(awaitsPrice);
  if (unpriced.length > 0) {
    yield* leadingIn(
      prose(
        'Price to follow',
        'This work is not in the total, and will be priced separately.',
      ),
    );
    yield* leadingIn([gap(3)]);
    yield* bullets(unpriced.map(line => line.item.name));
  }
  yield* alternatesTable(estimate, room);
  yield* list('Inclusions', pointsOf(wording.inclusions));
  yield* list('Exclusions', pointsOf(wording.exclusions));
  yield* list('Drawings and addenda', drawingsOf(estimate));
  yield* prose('Payment terms', wording.paymentTerms);
  yield* prose('Terms', settings.company.terms);
  yield* leadingIn(
    prose(
      'Acceptance',
      'By signing, both parties accept the work, the price and the terms set out above.',
    ),
  );
  yield signatures(
    [project.client || 'the client', settings.company.name || 'the contractor'],
    room,
  );
}

/** What the client gets. It is given no cost, waste, percentage, item note or warning to print. */
export function proposal(estimate: Estimate): Flow {
  const { project, settings } = estimate;
  const paper = PAPERS[settings.paper];
  return {
    paper,
    footer: [settings.company.name, project.name].filter(Boolean).join(' · '),
    blocks: blocksOf(estimate, roomOn(paper)),
  };
}
