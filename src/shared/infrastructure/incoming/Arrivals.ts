import type { OutsideFile } from '../../application/ports/FileStore';
import type { IncomingFiles } from '../../application/ports/IncomingFiles';

type Listener = (files: OutsideFile[]) => void;

/** Hands incoming files to the listeners, and holds them while there is none. */
export class Arrivals implements IncomingFiles {
  private readonly listeners = new Set<Listener>();
  private readonly waiting: OutsideFile[][] = [];

  constructor(readonly arriveBy: IncomingFiles['arriveBy']) {}

  deliver(files: OutsideFile[]): void {
    if (this.listeners.size === 0) {
      this.waiting.push(files);
    }
    this.listeners.forEach(listener => listener(files));
  }

  subscribe(listener: Listener) {
    this.listeners.add(listener);
    this.waiting.splice(0).forEach(files => listener(files));
    return () => {
      this.listeners.delete(listener);
    };
  }
}
