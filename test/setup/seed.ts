import fc from 'fast-check';

fc.configureGlobal({ seed: 5805, numRuns: 200 });
