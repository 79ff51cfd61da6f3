import { expose, proxy } from 'comlink';
import { openRecords } from '../SqlRecords';
import { openWasmDriver } from './wasmDriver';

expose(async (folder: string) =>
  proxy(await openRecords(await openWasmDriver(folder))),
);
