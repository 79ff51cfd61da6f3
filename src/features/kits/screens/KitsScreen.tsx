import { Page, TopBar } from '../../../shared/ui/kit';

export default function KitsScreen() {
  return (
    <Page>
      <TopBar title="Kits" />
    </Page>
  );
}
