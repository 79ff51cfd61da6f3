import { describeContract } from '../contracts/describeContract';
import { planRendererContract } from '../contracts/planRenderer';
import { standInPorts } from './standInPorts';

describeContract('the plan renderer in Node', planRendererContract, () =>
  standInPorts(),
);
