import { Page, TopBar } from '../../../shared/ui/kit';

export default function StartScreen() {
  return (
    <Page>
      <TopBar title="Start" />
    </Page>
  );
}
