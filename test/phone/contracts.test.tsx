import { onEachPhone, openFromMail } from './onEachPhone';
import { openPhonePorts } from '../../phone/ports';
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
import { planRendererContract } from '../contracts/planRenderer';
import { printerContract } from '../contracts/printer';
import { recordStoreContract } from '../contracts/recordStore';
import {
  bundledAssetsContract,
  deviceRegionContract,
  smallValuesContract,
} from '../contracts/smallPorts';
import { device } from './device';

const ports = () => openPhonePorts(new AbortController().signal);

onEachPhone(() => {
  describeContract(
    'records',
    recordStoreContract,
    async () => (await ports()).records,
  );
  describeContract(
    'small values',
    smallValuesContract,
    async () => (await ports()).smallValues,
  );
  describeContract(
    'assets',
    bundledAssetsContract,
    async () => (await ports()).assets,
  );
  describeContract(
    'region',
    deviceRegionContract,
    async () => (await ports()).region,
  );
  describeContract('archiver', archiverContract, ports);
  describeContract('printer', printerContract, ports);
  describeContract('plan renderer', planRendererContract, ports);

  describeContract('files', fileStoreContract, async () => ({
    ...(await ports()),
    outside: (name: string, bytes: Uint8Array) => ({
      name,
      size: bytes.length,
      uri: device.offer([name, bytes]),
    }),
  }));

  describeContract('pickers', pickersContract, async () => ({
    ...(await ports()),
    willPick: (samples: Sample[]) => device.choices.push(samples),
  }));

  describeContract('incoming files', incomingFilesContract, async () => {
    const opened = await ports();
    return {
      ...opened,
      send: (samples: Sample[]) => samples.forEach(openFromMail),
      nextDelivery: () => firstDelivery(opened),
    };
  });

  describeContract('sharer', sharerContract, async () => ({
    ...(await ports()),
    received: (): Sample => [
      device.shared[0].name,
      String(device.shared[0].bytes),
    ],
  }));
});
