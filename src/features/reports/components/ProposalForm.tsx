import { View } from 'react-native';
import { orBlank, where } from '../../../shared/domain/numbers/parseNumber';
import { Button, parseText, ValueField } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { parseDay } from '../domain/proposal/wording';
import type { ProposalView } from '../hooks/useProposal';

const PASSAGES = [
  ['scope', 'Scope', 'What you will do, in a few sentences'],
  ['inclusions', 'Inclusions', 'One on each line'],
  ['exclusions', 'Exclusions', 'One on each line'],
  ['paymentTerms', 'Payment terms', 'Deposit, stages and when each is due'],
] as const;

export function ProposalForm({ view }: { view: ProposalView }) {
  const routes = useRoutes();
  const { wording, reword } = view;
  const parseLastDay = where(
    parseDay,
    day => day >= wording.date,
    'This is before the date.',
  );
  return (
    <>
      <ValueField
        label="Title"
        text={wording.title}
        parse={parseText}
        onCommit={title => reword('title', title)}
      />
      <ValueField
        label="Client"
        text={view.client}
        parse={parseText}
        onCommit={view.setClient}
      />
      <ValueField
        label="Site"
        placeholder="Address of the work"
        text={wording.site}
        parse={parseText}
        onCommit={site => reword('site', site)}
      />
      <View className="flex-row gap-3">
        <ValueField
          label="Date"
          className="flex-1"
          text={wording.date}
          parse={orBlank<string>(parseDay)}
          onCommit={day => reword('date', day)}
        />
        <ValueField
          label="Valid until"
          className="flex-1"
          text={wording.validUntil}
          parse={orBlank<string>(parseLastDay)}
          onCommit={day => reword('validUntil', day)}
        />
      </View>
      {PASSAGES.map(([key, label, placeholder]) => (
        <ValueField
          key={key}
          label={label}
          placeholder={placeholder}
          multiline
          text={wording[key]}
          parse={parseText}
          onCommit={text => reword(key, text)}
        />
      ))}
      <Button
        label="Letterhead and standard terms"
        onPress={() => routes.navigate('Company')}
      />
    </>
  );
}
