import type { PlanDocument } from '../../src/shared/application/ports/PlanRenderer';
import { planRendererContract } from '../contracts/planRenderer';
import { testInBrowser } from './adapters';

testInBrowser('plan renderer', planRendererContract, ({ inPage, ports }) => ({
  files: ports.files,
  renderer: {
    async open(...opening: [string, (string | null)?]): Promise<PlanDocument> {
      const handle = await inPage.evaluateHandle(
        ({ renderer }, values) => renderer.open(...values),
        opening,
      );
      return {
        ...(await handle.evaluate(({ sourceType, pageCount }) => ({
          sourceType,
          pageCount,
        }))),
        pageSize: page =>
          handle.evaluate((plan, index) => plan.pageSize(index), page),
        readText: page =>
          handle.evaluate((plan, index) => plan.readText(index), page),
        renderPage: (...call) =>
          handle.evaluate((plan, values) => plan.renderPage(...values), call),
        readPixels: (page, { region, width, height }) =>
          handle.evaluate((plan, call) => plan.readPixels(call.page, call), {
            page,
            region,
            width,
            height,
          }),
        // A signal cannot cross to the page, so the work is called off there, once it is under way.
        renderRegion: (page, { signal, ...cut }) =>
          handle.evaluate(
            (plan, call) => {
              const work = new AbortController();
              const picture = plan.renderRegion(call.page, {
                ...call,
                signal: work.signal,
              });
              if (call.isOff) {
                work.abort();
              }
              return picture;
            },
            { page, isOff: signal?.aborted, ...cut },
          ),
        close: () => handle.evaluate(plan => plan.close()),
      };
    },
  },
}));
