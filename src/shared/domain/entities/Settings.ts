import type { UnitSystem } from '../units/units';

export interface Company {
  readonly name: string;
  /** A small JPEG or PNG, as a data URI. */
  readonly logo: string | null;
  readonly address: string;
  readonly contact: string;
  readonly licence: string;
  readonly terms: string;
}

export const SETTINGS_ID = 'settings';

/** Defaults for new projects and items. Changing them never moves an existing bid. */
export interface Settings {
  readonly id: string;
  readonly wastePct: number;
  readonly contingencyPct: number;
  readonly overheadPct: number;
  readonly profitPct: number;
  readonly unitSystem: UnitSystem;
  readonly currency: string;
  readonly paper: 'letter' | 'a4';
  /** Hourly rate by trade id. */
  readonly labourRates: Readonly<Record<string, number>>;
  readonly company: Company;
  readonly lastBackupAt: string | null;
}

export function firstSettings(
  region: Pick<Settings, 'unitSystem' | 'currency' | 'paper'>,
): Settings {
  return {
    id: SETTINGS_ID,
    wastePct: 10,
    contingencyPct: 5,
    overheadPct: 10,
    profitPct: 10,
    unitSystem: region.unitSystem,
    currency: region.currency,
    paper: region.paper,
    labourRates: {},
    company: {
      name: '',
      logo: null,
      address: '',
      contact: '',
      licence: '',
      terms: '',
    },
    lastBackupAt: null,
  };
}
