/** Each stands out on white paper, on filled walls and from the others. */
export const TRADE_COLOURS: Readonly<Record<string, string>> = {
  Red: '#DC2626',
  Orange: '#EA580C',
  Amber: '#D97706',
  Mustard: '#A16207',
  Lime: '#65A30D',
  Green: '#059669',
  Forest: '#166534',
  Teal: '#0F766E',
  Cyan: '#0891B2',
  Blue: '#2563EB',
  Indigo: '#4338CA',
  Violet: '#7C3AED',
  Fuchsia: '#C026D3',
  Pink: '#DB2777',
  Wine: '#9F1239',
  Brick: '#9A3412',
  Stone: '#78716C',
  Slate: '#64748B',
};

export const unusedColour = (used: readonly string[]): string =>
  Object.values(TRADE_COLOURS).find(colour => !used.includes(colour)) ??
  TRADE_COLOURS.Orange;
