import { backgroundWorkContract } from '../../../../test/contracts/backgroundWork';
import { describeContract } from '../../../../test/contracts/describeContract';
import { slicedWork } from '../infrastructure/background/phone/slicedWork';

describeContract(
  'background work in time slices',
  backgroundWorkContract,
  () => ({
    evaluate: check => check({ background: slicedWork }),
  }),
);
