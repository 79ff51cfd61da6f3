import { Page, TopBar } from '../../../shared/ui/kit';

export default function RevisionScreen() {
  return (
    <Page>
      <TopBar title="Revision" />
    </Page>
  );
}
