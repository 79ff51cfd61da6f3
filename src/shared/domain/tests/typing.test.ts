import fc from 'fast-check';
import { ft, US } from '../../../../test/support/Estimate';
import { parseRise, riseSlot } from '../forms/slots';
import { Notation } from '../numbers/Notation';
import { lengthParser } from '../numbers/parseLength';
import {
  parseNumber,
  parsePercent,
  parseUnitCost,
  type DecimalMark,
  type Parsed,
} from '../numbers/parseNumber';
import { amountIn, TAPE_UNITS, toBase } from '../units/units';

const valueOf = <T>(parsed: Parsed<T>) =>
  parsed.ok ? parsed.value : undefined;
const notations = fc.constantFrom(
  ...[
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'ar-EG',
    'sv-SE',
    'pt-BR',
  ].map(locale => new Notation(locale)),
);

describe('numbers', () => {
  test.each<[string, DecimalMark, number]>([
    ['1,250.00', '.', 1250],
    ['1,250.00', ',', 1250],
    ['1.250,00', '.', 1250],
    ['1.250,00', ',', 1250],
    ['$4.50', '.', 4.5],
    ['4,50 €', '.', 4.5],
    ['1/2', '.', 0.5],
    ['1½', '.', 1.5],
    ['.5', '.', 0.5],
    ['1,250', '.', 1250],
    ['1,250', ',', 1.25],
    ['0.145', ',', 0.145],
    ['0,145', '.', 0.145],
    ['-$4', '.', -4],
  ])('%s with the mark "%s" is %d', (text, mark, value) => {
    expect(valueOf(parseNumber(text, mark))).toBe(value);
  });

  test.each([
    '12abc',
    '1e3',
    '0x10',
    '',
    ' ',
    '.',
    '-',
    '$',
    '1/0',
    '1.2.3',
    '1,2,3',
    '12 6',
    '--4',
    'NaN',
    'Infinity',
    '9'.repeat(400),
  ])('"%s" is refused', text => expect(parseNumber(text, '.').ok).toBe(false));

  test('a blank price is unpriced, 0 is a price and less is refused', () => {
    expect(
      ['', '0', '-1'].map(text => valueOf(parseUnitCost(text, '.'))),
    ).toEqual([null, 0, undefined]);
  });

  test('a percentage outside 0 to 100 is refused, never clamped', () => {
    expect(
      ['150', '−5', '0', '100', '7.5 %'].map(text =>
        valueOf(parsePercent(text, '.')),
      ),
    ).toEqual([undefined, undefined, 0, 100, 7.5]);
  });

  test.each(['6', '6/12', '6:12', '6 in 12'])('a pitch of %s rises 6', text => {
    expect(valueOf(parseRise(text, '.'))).toBe(6);
  });

  test('a pitch can be an angle', () => {
    expect(valueOf(parseRise('45°', '.'))).toBeCloseTo(12, 9);
    expect(valueOf(parseRise('30 deg', '.'))).toBeCloseTo(6.9282, 4);
    expect(parseRise('190°', '.').ok).toBe(false);
  });

  test('a metric project types and shows a pitch in degrees', () => {
    const { parse } = riseSlot('Pitch', undefined, 'metric');
    const rises = ['30', '6:12'].map(text => valueOf(parse(text, '.'))!);
    expect(rises.map(rise => US.pitch(rise, 'metric'))).toEqual([
      '30°',
      '26.6°',
    ]);
  });

  test('what any locale writes is read back', () => {
    fc.assert(
      fc.property(
        notations,
        fc.nat(2e9),
        fc.nat(4),
        (notation, digits, places) => {
          const value = digits / 10 ** places;
          for (const text of [
            notation.number(value),
            notation.editable(value),
          ]) {
            expect(valueOf(parseNumber(text, notation.decimalMark))).toBe(
              value,
            );
          }
        },
      ),
    );
  });

  test('a stray letter anywhere refuses the whole text', () => {
    fc.assert(
      fc.property(
        fc.nat(1e6),
        fc.nat(7),
        fc.constantFrom(...'abexOl_+*'),
        (digits, at, stray) => {
          const text = String(digits / 100);
          const spoilt = text.slice(0, at) + stray + text.slice(at);
          expect([
            parseNumber(spoilt, '.').ok,
            lengthParser('ft')(spoilt, '.').ok,
          ]).toEqual([false, false]);
        },
      ),
    );
  });
});

describe('lengths', () => {
  test.each([
    [`12'-6 1/2"`, 12.541667, 'ft'],
    ['12’ 6”', 12.5, 'ft'],
    ['12′–6½″', 12.541667, 'ft'],
    [`12'6`, 12.5, 'ft'],
    ['12 ft 6 in', 12.5, 'ft'],
    [`12' 6''`, 12.5, 'ft'],
    [`58'-5"`, 58.416667, 'ft'],
    ['6"', 0.5, 'ft'],
    ['5/8"', 0.625, 'in'],
    ['3,5 m', 3.5, 'm'],
    ['3600 mm', 3.6, 'm'],
    ['1,7 cm', 17, 'mm'],
    ['10 FEET', 10, 'ft'],
    ['250', 2.5, 'm'],
  ])('%s is %d %s when the picker says cm', (text, value, unit) => {
    expect(amountIn(valueOf(lengthParser('cm')(text, '.'))!, unit)).toBeCloseTo(
      value,
      6,
    );
  });

  test.each([
    '',
    '0',
    '-4',
    `0'-0"`,
    `12'-14"`,
    '12 yards',
    '3 m 5',
    `'`,
    'm',
    '1e3 mm',
  ])('"%s" is refused', text =>
    expect(lengthParser('ft')(text, '.').ok).toBe(false),
  );

  test('any text gives a finite value or a sentence', () => {
    const nearMiss = fc.string({
      unit: fc.constantFrom(...`0123456789.,/ -'"$½`, 'ft', 'mm', 'm', 'in'),
      maxLength: 9,
    });
    fc.assert(
      fc.property(
        fc.oneof(nearMiss, fc.string({ unit: 'binary' })),
        fc.constantFrom<DecimalMark>('.', ','),
        (text, mark) => {
          const number = parseNumber(text, mark);
          const length = lengthParser('ft')(text, mark);
          expect(
            number.ok
              ? Number.isFinite(number.value)
              : number.problem.endsWith('.'),
          ).toBe(true);
          expect(
            length.ok
              ? length.value.value > 0 && length.value.value < Infinity
              : length.problem.endsWith('.'),
          ).toBe(true);
        },
      ),
      { numRuns: 3000 },
    );
  });

  test('a length shown for editing is read back, whatever the bare unit', () => {
    fc.assert(
      fc.property(
        notations,
        fc.integer({ min: 1, max: 1e7 }),
        fc.constantFrom(1000, 192),
        fc.constantFrom(...TAPE_UNITS),
        (notation, parts, per, unit) => {
          const length = { value: parts / per, unit };
          const read = valueOf(
            lengthParser('cm')(
              notation.editableLength(length),
              notation.decimalMark,
            ),
          );
          expect(toBase(read!)).toBeCloseTo(toBase(length), 5);
        },
      ),
    );
  });
});

describe('writing', () => {
  test(`11.999 ft shows as 12'-0"`, () => {
    expect(US.distance(ft(11.999), 'imperial')).toBe(`12'-0"`);
    expect(US.distance(ft(12.541667), 'imperial')).toBe(`12'-6 1/2"`);
  });

  test('a quantity shows its unit', () => {
    expect([
      US.quantity(20, 'LF'),
      US.quantity(7, 'EA'),
      US.quantity(33.75, 'sheet'),
      US.quantity(1, 'box'),
      US.quantity(2, 'box'),
    ]).toEqual(['20.00 LF', '7 EA', '33.75 sheets', '1 box', '2 boxes']);
  });

  test('a unit cost shows from 2 to 6 decimals', () => {
    expect([2, 0.145, 1 / 3].map(cost => US.unitCost(cost, 'USD'))).toEqual([
      '$2.00',
      '$0.145',
      '$0.333333',
    ]);
  });

  test('half a cent rounds up, and nothing shows as minus zero', () => {
    expect([1.005, -0.001].map(value => US.money(value, 'USD'))).toEqual([
      '$1.01',
      '$0.00',
    ]);
  });
});
