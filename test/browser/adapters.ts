import type { JSHandle, Page } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AppPorts } from '../../src/app/bootstrap/AppPorts';
import { toRemove } from '../../src/shared/application/ports/RecordStore';
import type { Contract } from '../contracts/Contract';
import { allRecords } from '../support/openDesk';
import { test as base } from './support';

export interface Adapters {
  readonly page: Page;
  /** The real ports inside the page, for `evaluate`. */
  readonly inPage: JSHandle<AppPorts>;
  /** The same from outside. Each method call crosses to the page, so only plain data and bytes can go in or out. */
  readonly ports: AppPorts;
}

const everyName = <T>(make: (name: string) => unknown) =>
  new Proxy(
    {},
    { get: (_, name) => (name === 'then' ? undefined : make(String(name))) },
  ) as T;

type Methods = Record<
  string,
  Record<string, (...values: unknown[]) => unknown>
>;

const fromOutside = (inPage: JSHandle) =>
  everyName<AppPorts>(port =>
    everyName(
      method =>
        (...values: unknown[]) =>
          inPage.evaluate(
            (ports: Methods, call) =>
              ports[call.port][call.method](...call.values),
            { port, method, values },
          ),
    ),
  );

export const test = base.extend<{ adapters: Adapters }, { devServer: string }>({
  /** The address of `npm run dev`, as on a fresh clone: with nothing cached. */
  devServer: [
    async ({}, provide) => {
      const { createServer } = await import('vite');
      const cacheDir = await mkdtemp('node_modules/.vite-test-');
      const server = await createServer({
        cacheDir,
        logLevel: 'error',
        // A file that changes would reload the page in mid-test. Vite drops `watch: null` when it merges configs.
        server: { port: 0, watch: { ignored: () => true } },
      });
      await server.listen();
      await provide(server.resolvedUrls!.local[0]);
      await server.close();
      await rm(cacheDir, { recursive: true });
    },
    { scope: 'worker' },
  ],

  async adapters({ page, devServer }, provide) {
    await page.goto(`${devServer}test/browser/adapters.html`);
    const inPage = await page.evaluateHandle<AppPorts>(
      `import('/desktop/ports.ts').then(entry => entry.openBrowserPorts())`,
    );
    await provide({ page, inPage, ports: fromOutside(inPage) });
  },
});

async function emptyStorage({ files, records }: AppPorts) {
  const folders = (await files.list('')).filter(name => name !== 'database');
  await Promise.all(folders.map(folder => files.remove(folder)));
  const removals = (await allRecords(records)).map(({ collection, all }) =>
    all.map(({ id }) => toRemove(collection, id)),
  );
  await records.batch(removals.flat());
}

/** Runs a contract on the real browser adapters as one test, with empty storage for each check. */
export function testInBrowser<Subject>(
  name: string,
  contract: Contract<Subject>,
  subjectOf: (adapters: Adapters) => Subject | Promise<Subject>,
): void {
  test(name, { tag: '@desktop' }, async ({ adapters, expectedLogs }) => {
    expectedLogs.push(/SQLITE_CONSTRAINT/);
    for (const [rule, check] of Object.entries(contract)) {
      await test.step(rule, async () => check(await subjectOf(adapters)));
      await emptyStorage(adapters.ports);
    }
  });
}
