import { describeContract } from '../../../../test/contracts/describeContract';
import { printerContract } from '../../../../test/contracts/printer';
import { standInPorts } from '../../../../test/standins/standInPorts';

describeContract("the printer's stand-in", printerContract, () =>
  standInPorts(),
);
