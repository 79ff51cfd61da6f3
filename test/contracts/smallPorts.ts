import { expect } from 'expect';
import type { BundledAssets } from '../../src/shared/application/ports/BundledAssets';
import type { DeviceRegion } from '../../src/shared/application/ports/DeviceRegion';
import type { SmallValues } from '../../src/shared/application/ports/SmallValues';
import type { Workbooks } from '../../src/shared/application/ports/Workbooks';
import { checkedOutAssets } from '../standins/checkedOutAssets';
import type { Contract } from './Contract';

export const smallValuesContract: Contract<SmallValues> = {
  async 'gives null until a key is set, and then its last value'(values) {
    expect(await values.get('unit')).toBeNull();
    await values.set('unit', 'ft');
    await values.set('unit', 'm²');
    await values.set('snap', 'off');
    expect(await values.get('unit')).toBe('m²');
  },
};

export const bundledAssetsContract: Contract<BundledAssets> = {
  async 'reads each asset whole'(assets) {
    for (const [name, start] of [
      ['demo/demo-house.pdf', '%PDF'],
      ['print/Inter-Regular.ttf', '\x00\x01\x00\x00'],
      ['print/Inter-Bold.ttf', '\x00\x01\x00\x00'],
    ] as const) {
      const bytes = await assets.read(name);
      expect(String.fromCharCode(...bytes.slice(0, 4))).toBe(start);
      expect(bytes.length).toBe((await checkedOutAssets.read(name)).length);
    }
  },
};

export const workbooksContract: Contract<Workbooks> = {
  async 'reads what it wrote'(workbooks) {
    const blank = { format: '0.00', formula: 'D1' };
    const data = [['=A1 <b>', blank, { ...blank, value: 1.35 }]];
    const bytes = await workbooks.write([
      { sheet: 'Łódź', data, columns: [], stickyRowsCount: 1 },
    ]);
    expect(await workbooks.read(bytes)).toEqual([
      { sheet: 'Łódź', data: [['=A1 <b>', null, 1.35]] },
    ]);
  },

  async 'says how to save a file that it cannot read'(workbooks) {
    await expect(workbooks.read(Uint8Array.of(1, 2, 3))).rejects.toThrow(
      'save it again',
    );
  },
};

/** On a device set to English in the United States. */
export const deviceRegionContract: Contract<DeviceRegion> = {
  async 'gives dollars, feet and Letter paper'(region) {
    expect(region).toEqual({
      locale: 'en-US',
      currency: 'USD',
      unitSystem: 'imperial',
      paper: 'letter',
    });
  },
};
