/**
 * What every adapter of a port must do, as named checks. They use the `expect` package and no test
 * runner, so Jest runs them on stand-ins and phone adapters, and Playwright on the browser's.
 */
export type Contract<Subject> = Record<
  string,
  (subject: Subject) => Promise<void>
>;
