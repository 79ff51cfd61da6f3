import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Page, Waiting } from './kit';

export const WAITING_PAGE = (
  <Page>
    <Waiting />
  </Page>
);

/**
 * A component whose code loads when it is first shown. React's `lazy` would do, but Suspense keeps
 * its fallback up for 300 ms however soon the code arrives.
 */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  meanwhile: ReactNode = WAITING_PAGE,
): ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;
  return function OnDemand(props: Props) {
    const [{ Shown, failure }, settle] = useState<{
      Shown?: ComponentType<Props>;
      failure?: unknown;
    }>({ Shown: Loaded });
    useEffect(() => {
      if (!Shown) {
        load().then(
          code => settle({ Shown: (Loaded = code.default) }),
          error => settle({ failure: error }),
        );
      }
    }, [Shown]);
    if (failure) {
      throw failure;
    }
    return Shown ? <Shown {...props} /> : meanwhile;
  };
}
