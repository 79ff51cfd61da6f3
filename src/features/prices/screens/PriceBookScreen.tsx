import { Page, TopBar } from '../../../shared/ui/kit';

export default function PriceBookScreen() {
  return (
    <Page>
      <TopBar title="PriceBook" />
    </Page>
  );
}
