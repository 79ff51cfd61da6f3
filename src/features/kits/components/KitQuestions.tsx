import { View } from 'react-native';
import {
  Field,
  LENGTH_KEYBOARD,
  NUMBER_KEYBOARD,
  Segmented,
} from '../../../shared/ui/kit';
import { figureOf } from '../domain/questions';
import type { AnswersModel } from '../hooks/useAnswers';

export function KitQuestions({ questions }: { questions: AnswersModel }) {
  return questions.fields.length === 0 ? null : (
    <View className="flex-row flex-wrap gap-3">
      {questions.fields.map(({ question: { label, choices }, ...field }) =>
        choices ? (
          <Segmented
            key={label}
            label={label}
            className="min-w-44 max-w-full grow"
            options={choices.map(choice => ({
              label: choice.label,
              value: figureOf(choice.value),
            }))}
            value={figureOf(field.answer ?? 0)}
            onChange={field.choose}
          />
        ) : (
          <Field
            key={label}
            label={label}
            className="min-w-32 max-w-full grow"
            {...(field.isLength ? LENGTH_KEYBOARD : NUMBER_KEYBOARD)}
            selectTextOnFocus
            suffix={field.unit}
            value={field.text}
            hint={field.hint}
            problem={field.problem}
            onChangeText={field.type}
            onBlur={questions.showProblems}
          />
        ),
      )}
    </View>
  );
}
