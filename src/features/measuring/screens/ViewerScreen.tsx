import { Page, TopBar } from '../../../shared/ui/kit';

export default function ViewerScreen() {
  return (
    <Page>
      <TopBar title="Viewer" />
    </Page>
  );
}
