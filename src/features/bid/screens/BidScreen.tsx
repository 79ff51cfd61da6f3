import { Page, TopBar } from '../../../shared/ui/kit';

export default function BidScreen() {
  return (
    <Page>
      <TopBar title="Bid" />
    </Page>
  );
}
