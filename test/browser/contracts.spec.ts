import { readFile } from 'node:fs/promises';
import { archiverContract } from '../contracts/archiver';
import { fileStoreContract } from '../contracts/fileStore';
import {
  firstDelivery,
  incomingFilesContract,
  pickersContract,
  sharerContract,
  type Sample,
} from '../contracts/handingFiles';
import { recordStoreContract } from '../contracts/recordStore';
import {
  bundledAssetsContract,
  deviceRegionContract,
  smallValuesContract,
  workbooksContract,
} from '../contracts/smallPorts';
import { testInBrowser } from './adapters';

testInBrowser('records', recordStoreContract, ({ ports }) => ports.records);
testInBrowser('archiver', archiverContract, ({ ports }) => ports);
testInBrowser(
  'small values',
  smallValuesContract,
  ({ ports }) => ports.smallValues,
);
testInBrowser(
  'bundled assets',
  bundledAssetsContract,
  ({ ports }) => ports.assets,
);
testInBrowser('workbooks', workbooksContract, ({ ports }) => ports.workbooks);
testInBrowser('region', deviceRegionContract, ({ inPage }) =>
  inPage.evaluate(ports => ports.region),
);

testInBrowser('files', fileStoreContract, ({ page, ports }) => ({
  files: ports.files,
  outside: async (name: string, bytes: Uint8Array) => ({
    name,
    size: bytes.length,
    uri: await page.evaluate(
      contents => URL.createObjectURL(new Blob([new Uint8Array(contents)])),
      bytes,
    ),
  }),
}));

testInBrowser('pickers', pickersContract, async ({ page, ports }) => {
  let choice: Sample[] = [];
  page.once('filechooser', chooser =>
    choice.length === 0
      ? chooser.element().dispatchEvent('cancel')
      : chooser.setFiles(
          choice.map(([name, text]) => ({
            name,
            mimeType: '',
            buffer: Buffer.from(text),
          })),
        ),
  );
  await page.mouse.click(1, 1);
  return {
    pickers: ports.pickers,
    files: ports.files,
    willPick(samples: Sample[]) {
      choice = samples;
    },
  };
});

testInBrowser(
  'incoming files',
  incomingFilesContract,
  ({ page, inPage, ports }) => ({
    files: ports.files,
    nextDelivery: () => inPage.evaluate(firstDelivery),
    send: (samples: Sample[]) =>
      page.evaluate(dropped => {
        const dataTransfer = new DataTransfer();
        dropped.forEach(([name, text]) =>
          dataTransfer.items.add(new File([text], name)),
        );
        document.body.dispatchEvent(
          new DragEvent('drop', { dataTransfer, bubbles: true }),
        );
      }, samples),
  }),
);

testInBrowser('sharer', sharerContract, ({ page, ports }) => {
  const received = new Promise<Sample>(resolve =>
    page.once('download', async download =>
      resolve([
        download.suggestedFilename(),
        await readFile(await download.path(), 'utf8'),
      ]),
    ),
  );
  return { sharer: ports.sharer, files: ports.files, received: () => received };
});
