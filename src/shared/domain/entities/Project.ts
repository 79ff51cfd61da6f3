import type { Amount, UnitSystem } from '../units/units';

export interface Tax {
  /** What the client calls it: "Sales tax", "VAT", "GST". */
  readonly name: string;
  readonly pct: number;
  /** On materials it is a cost and is marked up; on the selling price it comes last. */
  readonly on: 'materials' | 'price';
}

/** A named option. Items join it through `LineItem.alternate`. */
export interface Alternate {
  readonly id: string;
  readonly name: string;
}

/** What the user has typed for the client's proposal. A missing field takes its default. */
export interface ProposalText {
  readonly title?: string;
  readonly site?: string;
  /** Calendar days, as YYYY-MM-DD. */
  readonly date?: string;
  readonly validUntil?: string;
  readonly scope?: string;
  readonly inclusions?: string;
  readonly exclusions?: string;
  readonly paymentTerms?: string;
  readonly pricesBy?: 'sum' | 'trade' | 'location' | 'item';
}

export interface Project {
  readonly id: string;
  readonly name: string;
  readonly client: string | null;
  readonly unitSystem: UnitSystem;
  readonly contingencyPct: number;
  readonly overheadPct: number;
  readonly profitPct: number;
  readonly isDemo: boolean;
  readonly createdAt: string;
  readonly updatedAt: string;
  /** ISO 4217 code. */
  readonly currency: string;
  /** This currency per US dollar, asked once for the kits' starting prices. */
  readonly kitRate: number | null;
  /** Kept up by every edit, so that Start lists projects without opening them. */
  readonly total: number;
  readonly sheetCount: number;
  /** Hourly rate by trade id. */
  readonly labourRates: Readonly<Record<string, number>>;
  readonly tax: Tax | null;
  readonly alternates: readonly Alternate[];
  readonly proposal: ProposalText;
  readonly floorArea: Amount | null;
  /** Keys of the bid check findings that the user has dismissed. */
  readonly dismissedChecks: readonly string[];
}

/** Where the user last worked in a project. Its `id` is the project's. */
export interface RecentFile {
  readonly id: string;
  readonly projectId: string;
  readonly openedAt: string;
  readonly place: 'sheet' | 'field' | 'budget';
  readonly sheetId: string | null;
}
