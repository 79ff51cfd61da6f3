import { Page, TopBar } from '../../../shared/ui/kit';

export default function CompanyScreen() {
  return (
    <Page>
      <TopBar title="Company" />
    </Page>
  );
}
