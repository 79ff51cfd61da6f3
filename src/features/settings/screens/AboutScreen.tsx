import { Page, TopBar } from '../../../shared/ui/kit';

export default function AboutScreen() {
  return (
    <Page>
      <TopBar title="About" />
    </Page>
  );
}
