const channelsOf = (colour: string) =>
  [1, 3, 5].map(at => parseInt(colour.slice(at, at + 2), 16));

const colourOf = (channels: readonly number[]) =>
  `#${channels.map(value => Math.round(value).toString(16).padStart(2, '0')).join('')}`.toUpperCase();

/** A colour with its hue turned by some degrees, then mixed with a share of white, or of black if that is negative. */
export function shadeOf(colour: string, turn: number, white: number): string {
  const [r, g, b] = channelsOf(colour);
  const most = Math.max(r, g, b);
  const chroma = most - Math.min(r, g, b);
  // In sixths of the colour wheel, times the chroma, which is 0 for a grey.
  const hue =
    most === r ? g - b : most === g ? b - r + 2 * chroma : r - g + 4 * chroma;
  return colourOf(
    [5, 3, 1].map(start => {
      const at = (start + hue / (chroma || 1) + turn / 60 + 6) % 6;
      const turned = most - chroma * Math.max(0, Math.min(at, 4 - at, 1));
      return turned + white * (white > 0 ? 255 - turned : turned);
    }),
  );
}

const luminance = (channels: readonly number[]) =>
  channels.reduce(
    (sum, value, i) =>
      sum +
      [0.2126, 0.7152, 0.0722][i] * ((value / 255 + 0.055) / 1.055) ** 2.4,
    0,
  );

/** An item's colour, darkened until white text on it has a contrast of 4.5. */
export function labelColour(colour: string): string {
  let channels = channelsOf(colour);
  while (1.05 / (luminance(channels) + 0.05) < 4.5) {
    channels = channels.map(value => Math.floor(value * 0.95));
  }
  return colourOf(channels);
}
