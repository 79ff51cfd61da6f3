import { Page, TopBar } from '../../../shared/ui/kit';

export default function FieldScreen() {
  return (
    <Page>
      <TopBar title="Field" />
    </Page>
  );
}
