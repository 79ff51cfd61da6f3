import type { AppPorts } from '../../src/app/bootstrap/AppPorts';
import { slicedWork } from '../../src/features/reading/infrastructure/background/phone/slicedWork';
import type { DeviceRegion } from '../../src/shared/application/ports/DeviceRegion';
import { Arrivals } from '../../src/shared/infrastructure/incoming/Arrivals';
import { sameThreadWorkbooks } from '../../src/shared/infrastructure/workbooks/phone/sameThreadWorkbooks';
import { checkedOutAssets } from './checkedOutAssets';
import { MemoryArchiver } from './MemoryArchiver';
import { MemoryFiles } from './MemoryFiles';
import { MemoryRecords } from './MemoryRecords';
import { MemoryValues } from './MemoryValues';
import { NodePlanRenderer } from './NodePlanRenderer';
import { RecordingPrinter } from './RecordingPrinter';
import { RecordingSharer } from './RecordingSharer';
import { ScriptedKeysAndWheel } from './ScriptedKeysAndWheel';
import { ScriptedPickers } from './ScriptedPickers';

const UNITED_STATES: DeviceRegion = {
  locale: 'en-US',
  currency: 'USD',
  unitSystem: 'imperial',
  paper: 'letter',
};

/** A whole device in memory. */
export function standInPorts(region = UNITED_STATES) {
  const files = new MemoryFiles();
  return {
    records: new MemoryRecords(),
    smallValues: new MemoryValues(),
    files,
    assets: checkedOutAssets,
    renderer: new NodePlanRenderer(files),
    pickers: new ScriptedPickers(),
    incomingFiles: new Arrivals('another app'),
    printer: new RecordingPrinter(files),
    sharer: new RecordingSharer(files),
    archiver: new MemoryArchiver(files),
    region,
    workbooks: sameThreadWorkbooks,
    keys: new ScriptedKeysAndWheel(),
    background: slicedWork,
  } satisfies AppPorts;
}

export type StandInPorts = ReturnType<typeof standInPorts>;
