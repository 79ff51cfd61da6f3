import { DEVICE_REGION } from '../application/ports/DeviceRegion';
import type { UnitSystem } from '../domain/units/units';
import { useService } from './hooks/useServices';
import { Choice, Segmented, type Option } from './kit';

const CURRENCIES: Record<string, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'Pound sterling',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  AED: 'UAE dirham',
  BRL: 'Brazilian real',
  CHF: 'Swiss franc',
  CNY: 'Chinese yuan',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HKD: 'Hong Kong dollar',
  ILS: 'Israeli shekel',
  INR: 'Indian rupee',
  JPY: 'Japanese yen',
  KES: 'Kenyan shilling',
  MXN: 'Mexican peso',
  MYR: 'Malaysian ringgit',
  NGN: 'Nigerian naira',
  NOK: 'Norwegian krone',
  PHP: 'Philippine peso',
  PLN: 'Polish złoty',
  RON: 'Romanian leu',
  SAR: 'Saudi riyal',
  SEK: 'Swedish krona',
  SGD: 'Singapore dollar',
  TRY: 'Turkish lira',
  UAH: 'Ukrainian hryvnia',
  ZAR: 'South African rand',
};

const SYSTEMS: Option<UnitSystem>[] = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
];

interface Props<T> {
  value: T;
  hint?: string;
  onChange(value: T): void;
}

export function UnitSystemField(props: Props<UnitSystem>) {
  return <Segmented label="Unit system" options={SYSTEMS} {...props} />;
}

export function CurrencyField(props: Props<string>) {
  const codes = new Set([
    useService(DEVICE_REGION).currency,
    ...Object.keys(CURRENCIES),
    props.value,
  ]);
  return (
    <Choice
      label="Currency"
      options={[...codes].map(code => ({
        value: code,
        label: code,
        detail: CURRENCIES[code],
      }))}
      {...props}
    />
  );
}
