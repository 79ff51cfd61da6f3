import type { BundledAssets } from '../../../application/ports/BundledAssets';

const addresses = import.meta.glob<string>(
  ['./demo/*.pdf', './print/Inter-{Regular,Bold}.ttf'],
  {
    base: '/assets',
    query: '?url',
    import: 'default',
    eager: true,
  },
);

export const browserAssets: BundledAssets = {
  async read(name) {
    const response = await fetch(addresses[`./${name}`]);
    if (!response.ok) {
      throw new Error(`${name} could not be loaded (${response.status}).`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
};
