import { Page, TopBar } from '../../../shared/ui/kit';

export default function PriceImportScreen() {
  return (
    <Page>
      <TopBar title="PriceImport" />
    </Page>
  );
}
