/** State that screens subscribe to. */
export class Watched {
  private readonly listeners = new Set<() => void>();

  private changes = 0;

  readonly version = (): number => this.changes;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  protected announce(): void {
    this.changes++;
    this.listeners.forEach(listener => listener());
  }
}
