import { Page, TopBar } from '../../../shared/ui/kit';

export default function BudgetScreen() {
  return (
    <Page>
      <TopBar title="Budget" />
    </Page>
  );
}
