import { expect } from 'expect';
import { readWorkbook } from '../../src/features/prices/application/workbook/readWorkbook';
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
  async 'writes a file that reads back'(workbooks) {
    const blank = { format: '0.00', formula: 'D1' };
    const data = [['=A1 <b>', blank, { ...blank, value: 1.35 }]];
    const bytes = await workbooks.write([
      { sheet: 'Łódź', data, columns: [], stickyRowsCount: 1 },
    ]);
    expect(await readWorkbook(bytes, async () => {})).toEqual([
      { name: 'Łódź', rows: [{ number: 1, cells: ['=A1 <b>', '', 1.35] }] },
    ]);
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
