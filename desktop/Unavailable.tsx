import AppWindow from 'lucide-react-native/icons/app-window';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';
import { Blank } from '../src/shared/ui/kit';
import { Themed } from '../src/shared/ui/theme';

const REASONS = {
  elsewhere: {
    icon: AppWindow,
    title: 'Tallyrod is open elsewhere',
    message:
      'Carry on in the other tab or window. Or close that one, and Tallyrod will start here.',
  },
  insecure: {
    icon: ShieldAlert,
    title: 'Tallyrod needs a secure address',
    message:
      'The browser lets it save your work only over https, or on localhost.',
  },
};

/** Stands in the app's place where the app could not keep its data safe. */
export function Unavailable({ reason }: { reason: keyof typeof REASONS }) {
  return (
    <Themed>
      <View role="main" className="flex-1 bg-page">
        <Blank {...REASONS[reason]} />
      </View>
    </Themed>
  );
}
