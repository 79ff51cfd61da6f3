import type { Contract } from './Contract';

/** Runs a contract under Jest, with a fresh subject for each check. */
export function describeContract<Subject>(
  name: string,
  contract: Contract<Subject>,
  make: () => Subject | Promise<Subject>,
): void {
  describe(name, () => {
    test.each(Object.entries(contract))('%s', async (_, check) =>
      check(await make()),
    );
  });
}
