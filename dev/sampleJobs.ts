import { BUNDLED_ASSETS } from '../src/shared/application/ports/BundledAssets';
import { FILE_STORE } from '../src/shared/application/ports/FileStore';
import { SAVE_QUEUE } from '../src/shared/application/SaveQueue';
import { writesForJob } from '../src/shared/application/storedJobs';
import type { Services } from '../src/shared/application/token';
import { TRADE_LIST } from '../src/shared/application/TradeList';
import { largeJob, type JobSize } from '../test/support/largeJob';

export const SAMPLE_JOBS: Record<string, JobSize> = {
  '2,000 items and 20,000 measurements': { items: 2_000, shapes: 20_000 },
  '5,000 shapes': { shapes: 5_000 },
  '50,000 shapes': { shapes: 50_000 },
};

export async function addSampleJob(
  services: Services,
  size: JobSize,
): Promise<void> {
  const job = largeJob(size);
  const plan = await services.get(BUNDLED_ASSETS).read('demo/demo-house.pdf');
  await services.get(FILE_STORE).write(job.sheets[0].sourceFile, plan);
  job.lineItems.forEach(item => services.get(TRADE_LIST).ensure(item.tradeId));
  await services.get(SAVE_QUEUE).saveOrFail(writesForJob(job));
}
