import { useState } from 'react';
import { amountInSystem } from '../../../shared/domain/quantities/working';
import { amountIn, type UnitSystem } from '../../../shared/domain/units/units';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import type { Sources } from '../domain/addKit';
import type { Answer, Kit, KitQuestion } from '../domain/Kit';
import { answerIn, fieldFor, figureOf, usualAnswer } from '../domain/questions';

const asksHeight = ({ step, field }: KitQuestion) =>
  step === 'height' && field === 'height';

/** A wall or roof that is already measured keeps its height or pitch. */
function answerInSources(
  sources: Sources,
  question: KitQuestion,
): Answer | undefined {
  const isShared = asksHeight(question) || question.step === 'pitch';
  return Object.values(isShared ? sources : {})
    .flat()
    .map(source => answerIn(source, question))
    .find(answer => answer !== undefined);
}

/** A field keeps its unit whatever fills it, or a bare number already typed would change its meaning. */
function inUnitOf(answer: Answer, inKit: Answer, system: UnitSystem): Answer {
  if (typeof answer === 'number' || typeof inKit === 'number') {
    return answer;
  }
  const { unit } = amountInSystem(inKit, system);
  return { value: amountIn(answer, unit), unit };
}

/** A kit's questions, prefilled. */
export function useAnswers(kit: Kit, sources: Sources) {
  const notation = useNotation();
  const system = useJob(job => job.project.unitSystem);
  const ownHeight = useJob(
    job =>
      Object.values(sources)
        .flat()
        .flatMap(({ id }) => job.line(id)?.source.pieces ?? [])
        .find(piece => piece.overrides.height)?.overrides.height,
  );
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [isChecked, setChecked] = useState(false);

  const fields = kit.questions.flatMap(question => {
    const inKit = usualAnswer(kit, question);
    if (inKit === undefined) {
      return [];
    }
    const { label } = question;
    const typedWithRoom = asksHeight(question) ? ownHeight : undefined;
    const usual = answerInSources(sources, question) ?? typedWithRoom ?? inKit;
    const shown = inUnitOf(usual, inKit, system);
    const { usualText, parse, unit, isLength } = fieldFor(
      question,
      shown,
      system,
      notation,
    );
    const text = texts[label] ?? usualText;
    const parsed = parse(text, notation.decimalMark);
    const type = (typed: string) => {
      setTexts(now => ({ ...now, [label]: typed }));
      setChecked(false);
    };
    const read = parsed.ok ? parsed.value : undefined;
    return {
      question,
      text,
      isLength,
      hint: typedWithRoom && 'A room’s own height wins.',
      // A unit typed in the text overrules the field's.
      unit: /[a-z'"‘’“”]/i.test(text) ? undefined : unit,
      // An untouched size stays exact, however it was rounded to be shown.
      answer: text === usualText ? usual : read,
      problem: isChecked && !parsed.ok ? parsed.problem : null,
      type,
      choose: (choice: Answer) => type(notation.editable(figureOf(choice))),
    };
  });

  return {
    fields,
    showProblems: () => setChecked(true),
    answers: Object.fromEntries(
      fields.map(({ question, answer }) => [question.label, answer]),
    ),
  };
}

export type AnswersModel = ReturnType<typeof useAnswers>;
