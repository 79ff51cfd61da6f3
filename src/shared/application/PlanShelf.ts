import type { Drawing } from '../domain/entities';
import {
  PLAN_RENDERER,
  type PlanDocument,
  type PlanRenderer,
} from './ports/PlanRenderer';
import { recipe } from './token';

const KEPT_OPEN = 3;

interface Loan {
  readonly document: Promise<PlanDocument>;
  users: number;
}

/** Keeps the last few plan files open, so that tiles, reading and exports share one parse of each. */
export class PlanShelf {
  /** Least recently used first. */
  private readonly loans = new Map<string, Loan>();

  constructor(private readonly renderer: Pick<PlanRenderer, 'open'>) {}

  async use<T>(
    { sourceFile, password }: Pick<Drawing, 'sourceFile' | 'password'>,
    work: (document: PlanDocument) => Promise<T>,
  ): Promise<T> {
    const loan = this.loans.get(sourceFile) ?? {
      document: this.renderer.open(sourceFile, password),
      users: 0,
    };
    this.loans.delete(sourceFile);
    this.loans.set(sourceFile, loan);
    loan.users++;
    try {
      const document = await loan.document.catch((error: unknown) => {
        this.loans.delete(sourceFile);
        throw error;
      });
      return await work(document);
    } finally {
      loan.users--;
      [...this.loans]
        .slice(0, -KEPT_OPEN)
        .forEach(([path, { users }]) => users === 0 && this.close(path));
    }
  }

  /** Closes a file, or all in a folder, before it is moved or removed. */
  async close(path: string): Promise<void> {
    const closing = [...this.loans].filter(
      ([file]) => file === path || file.startsWith(`${path}/`),
    );
    closing.forEach(([file]) => this.loans.delete(file));
    await Promise.allSettled(
      closing.map(async ([, loan]) => (await loan.document).close()),
    );
  }
}

export const PLAN_SHELF = recipe(
  'PlanShelf',
  services => new PlanShelf(services.get(PLAN_RENDERER)),
);
