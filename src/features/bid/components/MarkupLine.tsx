import { useState } from 'react';
import { View } from 'react-native';
import {
  parsePercent,
  refused,
  type Parser,
} from '../../../shared/domain/numbers/parseNumber';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { NUMBER_KEYBOARD, Text, ValueField } from '../../../shared/ui/kit';
import { useIsNarrow } from '../../../shared/ui/theme';
import { useMoney } from '../hooks/useMoney';
import { Figure } from './Figure';

interface Props {
  name: string;
  pct: number;
  base: number;
  amount: number;
  onChange(pct: number): void;
}

/** A percentage, what it is taken on, and what it comes to. */
export function MarkupLine({ name, pct, base, amount, onChange }: Props) {
  const money = useMoney();
  const isNarrow = useIsNarrow();
  const notation = useNotation();
  const [problem, setProblem] = useState<string | null>(null);
  // The field is too narrow to hold a sentence, so its refusal goes under the whole line.
  const parse: Parser<number> = (text, mark) => {
    const parsed = parsePercent(text, mark);
    setProblem(parsed.ok ? null : parsed.problem);
    return parsed.ok ? parsed : refused('');
  };
  return (
    <View className="gap-1">
      <Figure label={name} detail={`on ${money(base)}`} value={money(amount)}>
        <ValueField
          label={`${name} %`}
          hideLabel
          alignRight
          suffix="%"
          className={isNarrow ? 'w-[72px]' : 'w-[84px]'}
          text={notation.editable(pct)}
          parse={parse}
          onCommit={onChange}
          {...NUMBER_KEYBOARD}
        />
      </Figure>
      {problem && (
        <Text
          variant="caption"
          tone="danger"
          role="alert"
          className="text-right"
        >
          {problem}
        </Text>
      )}
    </View>
  );
}
