import palettes from '../palettes.json';

const { card, ink, primary, danger, 'on-warning': doubt } = palettes.light;

/** A plan stays on white paper in dark mode, so what is drawn on it keeps the light colours. */
export const INK = {
  paper: card,
  text: ink,
  guide: primary,
  fault: danger,
  doubt,
};
