export interface Trade {
  readonly id: string;
  readonly name: string;
  readonly color: string;
  readonly builtIn: boolean;
}

const builtIn = (id: string, name: string, color: string): Trade => ({
  id,
  name,
  color,
  builtIn: true,
});

/** Takes unassigned items, so it cannot be deleted. */
export const GENERAL_TRADE = builtIn('general', 'General', '#2563EB');

/** Their ids are the same on every device, so a project file finds them again. */
export const BUILT_IN_TRADES: readonly Trade[] = [
  builtIn('framing', 'Framing', '#D97706'),
  builtIn('drywall', 'Drywall', '#7C3AED'),
  builtIn('flooring', 'Flooring', '#059669'),
  builtIn('paint', 'Paint', '#DB2777'),
  builtIn('roofing', 'Roofing', '#9A3412'),
  builtIn('concrete', 'Concrete', '#64748B'),
  builtIn('electrical', 'Electrical', '#DC2626'),
  builtIn('plumbing', 'Plumbing', '#0891B2'),
  builtIn('hvac', 'HVAC', '#65A30D'),
  builtIn('openings', 'Doors, windows and trim', '#C026D3'),
  GENERAL_TRADE,
];

function rank(trade: Trade): number {
  const index = BUILT_IN_TRADES.findIndex(({ id }) => id === trade.id);
  return index < 0 ? BUILT_IN_TRADES.length : index;
}

/** Built-in trades in their usual order, then the user's own by name. */
export const inTradeOrder = (a: Trade, b: Trade): number =>
  rank(a) - rank(b) || a.name.localeCompare(b.name);
