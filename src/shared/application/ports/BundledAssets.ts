import { token } from '../token';

/** Paths under `assets/`. */
export type AssetName =
  'demo/demo-house.pdf' | 'print/Inter-Regular.ttf' | 'print/Inter-Bold.ttf';

/** Files that ship with the app. */
export interface BundledAssets {
  read(name: AssetName): Promise<Uint8Array>;
}

export const BUNDLED_ASSETS = token<BundledAssets>('BundledAssets');
