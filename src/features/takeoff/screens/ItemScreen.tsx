import { Page, TopBar } from '../../../shared/ui/kit';

export default function ItemScreen() {
  return (
    <Page>
      <TopBar title="Item" />
    </Page>
  );
}
