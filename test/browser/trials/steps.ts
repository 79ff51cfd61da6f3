import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { filesOf } from '../../../src/shared/application/copyOfJob';
import type { JobContents } from '../../../src/shared/domain/job/Job';
import { contentsOf, projectFileOf } from '../../support/projectFiles';
import {
  button,
  catchDownload,
  expect,
  pickFiles,
  press,
  test,
} from '../support';

export const PLAN = 'test/fixtures/saved-ways/plain.pdf';
export const PLAN_WIDTH = 2448;

export const isFullLength = (): boolean =>
  test.info().config.metadata.isFullLength === true;

export const upload = (bytes: Uint8Array) => ({
  name: 'job.tallyrod',
  mimeType: '',
  buffer: Buffer.from(bytes),
});

export const fileOf = (job: JobContents) =>
  upload(projectFileOf(job, readFileSync(PLAN)));

export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const firstSheet = (page: Page) =>
  page.getByTestId('sheet-tile').first();

/** From Start to the job's Sheets tab. */
export async function openJob(page: Page, job: JobContents): Promise<void> {
  await pickFiles(button(page, 'Open project file'), fileOf(job));
  await expect(firstSheet(page)).toBeVisible();
}

/** Whether closing the window now would bring up the browser's warning. */
export const warnsOnClosing = (page: Page): Promise<boolean> =>
  page.evaluate(
    () =>
      !window.dispatchEvent(new Event('beforeunload', { cancelable: true })),
  );

/** Every file that the browser holds for the app, the database aside. */
export const storedPaths = (page: Page): Promise<string[]> =>
  page.evaluate(async () => {
    const paths: string[] = [];
    const walk = async (folder: FileSystemDirectoryHandle, above: string) => {
      for await (const [name, entry] of folder.entries()) {
        if (entry instanceof FileSystemDirectoryHandle) {
          // Tidying may take a folder away while it is being read.
          await walk(entry, `${above}${name}/`).catch(() => undefined);
        } else {
          paths.push(above + name);
        }
      }
    };
    await walk(await navigator.storage.getDirectory(), '');
    return paths.filter(path => !path.startsWith('database/')).sort();
  });

/** From Start: reads all jobs from a backup, and checks that their files are stored and no others. */
export async function auditedJobs(page: Page): Promise<JobContents[]> {
  await press(button(page, 'Settings'));
  const backup = await catchDownload(button(page, 'Back up everything'));
  const { jobs } = contentsOf(backup.bytes);
  const wanted = jobs.flatMap(job =>
    filesOf(job).map(name => `projects/${job.project.id}/${name}`),
  );
  await expect
    .poll(async () =>
      (await storedPaths(page))
        .map(path => path.replace(/^exports\/.*\//, ''))
        .sort(),
    )
    .toEqual([backup.name, ...wanted].sort());
  await press(button(page, 'Back'));
  return jobs;
}
