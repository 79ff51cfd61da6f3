import { Page, TopBar } from '../../../shared/ui/kit';

export default function ProposalScreen() {
  return (
    <Page>
      <TopBar title="Proposal" />
    </Page>
  );
}
