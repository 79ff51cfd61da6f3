import { getCountry, getCurrencies, getLocales } from 'react-native-localize';
import type { DeviceRegion } from '../../application/ports/DeviceRegion';

/** Where builders work in feet, whatever the road signs say. */
const BUILDS_IN_FEET = ['US', 'CA', 'PR', 'GU', 'VI', 'BS', 'BZ', 'LR', 'MM'];
const PRINTS_ON_LETTER = [
  'US',
  'CA',
  'PR',
  'GU',
  'VI',
  'BZ',
  'MX',
  'PH',
  'CL',
  'CO',
  'CR',
  'GT',
  'PA',
  'VE',
];

export function deviceRegion(): DeviceRegion {
  const country = getCountry();
  return {
    locale: getLocales()[0]?.languageTag ?? 'en-US',
    currency: getCurrencies()[0] ?? 'USD',
    unitSystem: BUILDS_IN_FEET.includes(country) ? 'imperial' : 'metric',
    paper: PRINTS_ON_LETTER.includes(country) ? 'letter' : 'a4',
  };
}
