import { strFromU8 } from 'fflate';
import { openRecords } from '../../src/shared/infrastructure/records/SqlRecords';
import { archiverContract } from '../contracts/archiver';
import { describeContract } from '../contracts/describeContract';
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
import { outsideFile } from './MemoryFiles';
import { nodeSqlite } from './nodeSqlite';
import { standInPorts } from './standInPorts';

const asFiles = (samples: Sample[]) =>
  samples.map(sample => outsideFile(...sample));

describeContract(
  'records in memory',
  recordStoreContract,
  () => standInPorts().records,
);
describeContract('records in SQLite', recordStoreContract, () =>
  openRecords(nodeSqlite()),
);
describeContract('files', fileStoreContract, () => ({
  ...standInPorts(),
  outside: outsideFile,
}));
describeContract('archiver', archiverContract, () => standInPorts());
describeContract(
  'small values',
  smallValuesContract,
  () => standInPorts().smallValues,
);
describeContract(
  'bundled assets',
  bundledAssetsContract,
  () => standInPorts().assets,
);
describeContract(
  'workbooks',
  workbooksContract,
  () => standInPorts().workbooks,
);
describeContract('region', deviceRegionContract, () => standInPorts().region);

describeContract('pickers', pickersContract, () => {
  const { pickers, files } = standInPorts();
  return {
    pickers,
    files,
    willPick: (samples: Sample[]) => pickers.willPick(...asFiles(samples)),
  };
});

describeContract('incoming files', incomingFilesContract, () => {
  const { incomingFiles, files } = standInPorts();
  return {
    files,
    send: (samples: Sample[]) => incomingFiles.deliver(asFiles(samples)),
    nextDelivery: () => firstDelivery({ incomingFiles }),
  };
});

describeContract('sharer', sharerContract, () => {
  const { sharer, files } = standInPorts();
  return {
    sharer,
    files,
    received: (): Sample => [
      sharer.sent[0].name,
      strFromU8(sharer.sent[0].bytes),
    ],
  };
});
