import Diff from 'lucide-react-native/icons/diff';
import { useState } from 'react';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useService } from '../../../shared/ui/hooks/useServices';
import { Blank, Page, TopBar } from '../../../shared/ui/kit';
import type { ScreenProps } from '../../../shared/ui/routes';
import { REVISIONS } from '../application/Revisions';
import { HistoryView } from '../components/HistoryView';
import { ReplacementView } from '../components/ReplacementView';

export default function RevisionScreen({ route }: ScreenProps<'Revision'>) {
  const { sheetId } = route.params;
  const sheet = useJob(job => job.sheet(sheetId));
  const [proposal] = useState(useService(REVISIONS).proposalFor(sheetId));
  return (
    <Page>
      <TopBar
        title={proposal ? 'Check the revision' : 'Changes'}
        subtitle={sheet?.name}
        width="full"
      />
      {sheet && proposal ? (
        <ReplacementView sheet={sheet} proposal={proposal} />
      ) : sheet?.superseded.length ? (
        <HistoryView key={sheet.superseded.length} sheet={sheet} />
      ) : (
        <Blank
          icon={Diff}
          title="Nothing to compare"
          message="When a revised page arrives, choose Replace drawing in the sheet's options."
        />
      )}
    </Page>
  );
}
