/** Resolves once this page or worker has the lock, which it keeps until it ends. */
export const holdLock = (name: string): Promise<void> =>
  new Promise((held, failed) => {
    navigator.locks
      .request(name, () => new Promise(() => held()))
      .catch(failed);
  });
