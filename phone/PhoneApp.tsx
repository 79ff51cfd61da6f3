import { useEffect, useState } from 'react';
import App from '../App';
import { openPhonePorts } from './ports';

export function PhoneApp() {
  const [closing] = useState(() => new AbortController());
  useEffect(() => () => closing.abort(), [closing]);
  return <App openPorts={() => openPhonePorts(closing.signal)} />;
}
