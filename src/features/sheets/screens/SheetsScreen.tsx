import { Page, TopBar } from '../../../shared/ui/kit';

export default function SheetsScreen() {
  return (
    <Page>
      <TopBar title="Sheets" />
    </Page>
  );
}
