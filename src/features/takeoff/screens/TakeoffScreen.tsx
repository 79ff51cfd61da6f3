import { Page, TopBar } from '../../../shared/ui/kit';

export default function TakeoffScreen() {
  return (
    <Page>
      <TopBar title="Takeoff" />
    </Page>
  );
}
