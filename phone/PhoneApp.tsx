import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import App from '../App';
import { finishTyping } from '../src/shared/ui/kit';
import { openPhonePorts } from './ports';

export function PhoneApp() {
  const [closing] = useState(() => new AbortController());

  useEffect(() => {
    // Out of sight the app can be ended with no warning, so what is being typed is saved first.
    const watching = AppState.addEventListener(
      'change',
      state => state !== 'active' && finishTyping(),
    );
    return () => {
      watching.remove();
      closing.abort();
    };
  }, [closing]);

  return <App openPorts={() => openPhonePorts(closing.signal)} />;
}
