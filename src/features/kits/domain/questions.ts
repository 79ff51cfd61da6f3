import { parseTally, riseSlot } from '../../../shared/domain/forms/slots';
import type { Notation } from '../../../shared/domain/numbers/Notation';
import { lengthParser } from '../../../shared/domain/numbers/parseLength';
import {
  accepted,
  parseAboveZero,
  parseWholeNumber,
  type Parser,
} from '../../../shared/domain/numbers/parseNumber';
import {
  TAPE_UNITS,
  type UnitSystem,
} from '../../../shared/domain/units/units';
import type { Answer, Kit, KitItem, KitQuestion } from './Kit';
import { sizedTo } from './sizedPrices';

/** What an item holds for a question, if it has that kind of step. */
export function answerIn(
  item: Pick<KitItem, 'steps'>,
  { step, field }: Pick<KitQuestion, 'step' | 'field'>,
): Answer | undefined {
  const holder: object | undefined =
    step === 'quantity' ? item : item.steps.find(({ type }) => type === step);
  return (holder as Record<string, Answer> | undefined)?.[field];
}

export function usualAnswer(
  kit: Kit,
  question: KitQuestion,
): Answer | undefined {
  const item = kit.items.find(({ id }) => id === question.itemIds[0]);
  return item && answerIn(item, question);
}

export const figureOf = (answer: Answer): number =>
  typeof answer === 'number' ? answer : answer.value;

function answeredItem(
  item: KitItem,
  { step: type, field }: KitQuestion,
  answer: Answer,
): KitItem {
  if (type === 'quantity') {
    return { ...item, quantity: figureOf(answer) };
  }
  return {
    ...item,
    // No drops, no extras or no pitch leaves that step nothing to do.
    steps:
      figureOf(answer) === 0
        ? item.steps.filter(step => step.type !== type)
        : item.steps.map(step =>
            step.type === type ? { ...step, [field]: answer } : step,
          ),
  };
}

function withAnswer(kit: Kit, question: KitQuestion, answer: Answer): Kit {
  const usual = usualAnswer(kit, question);
  const isSize = typeof usual === 'object' && typeof answer === 'object';
  return {
    ...kit,
    items: kit.items
      .map(item =>
        question.itemIds.includes(item.id)
          ? answeredItem(item, question, answer)
          : item,
      )
      .map(item =>
        isSize && question.pricesOf?.includes(item.id)
          ? sizedTo(item, usual, answer)
          : item,
      ),
  };
}

/** `answers` are by each question's label. */
export const answered = (
  kit: Kit,
  answers: Readonly<Record<string, Answer | undefined>>,
): Kit =>
  kit.questions.reduce((soFar, question) => {
    const answer = answers[question.label];
    return answer === undefined ? soFar : withAnswer(soFar, question, answer);
  }, kit);

interface AnswerField {
  readonly usualText: string;
  /** What a bare number means. */
  readonly unit?: string;
  readonly isLength?: boolean;
  readonly parse: Parser<Answer>;
}

const giving =
  (
    parse: Parser<number>,
    answerOf: (value: number) => Answer,
  ): Parser<Answer> =>
  (text, mark) => {
    const parsed = parse(text, mark);
    return parsed.ok ? accepted(answerOf(parsed.value)) : parsed;
  };

/** How a question is shown and read, starting from its usual answer. */
export function fieldFor(
  { step }: KitQuestion,
  usual: Answer,
  system: UnitSystem,
  notation: Notation,
): AnswerField {
  const usualText = notation.editable(figureOf(usual));
  if (typeof usual !== 'number') {
    const { unit } = usual;
    const tapeUnit = TAPE_UNITS.find(code => code === unit);
    return tapeUnit
      ? { usualText, unit, isLength: true, parse: lengthParser(tapeUnit) }
      : {
          usualText,
          unit,
          parse: giving(
            step === 'extra' ? parseTally : parseAboveZero,
            value => ({ value, unit }),
          ),
        };
  }
  if (step !== 'pitch') {
    return {
      usualText,
      parse: step === 'drops' ? parseTally : parseWholeNumber,
    };
  }
  const { parse, shownAs } = riseSlot('Pitch', usual, system);
  return shownAs
    ? { usualText: notation.editable(shownAs(usual), 0, 2), unit: '°', parse }
    : { usualText, unit: 'in 12', parse };
}
