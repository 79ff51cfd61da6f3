import { Page, TopBar } from '../../../shared/ui/kit';

export default function SettingsScreen() {
  return (
    <Page>
      <TopBar title="Settings" />
    </Page>
  );
}
