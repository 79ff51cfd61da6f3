export type Point = readonly [number, number];

/** A user's hands and eyes. Jest gives them the native components, and Playwright a real browser. */
export interface Estimator {
  press(
    name: string | RegExp,
    role?: 'button' | 'tab' | 'switch',
  ): Promise<void>;
  pressTile(index: number): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** Types, then presses Enter. */
  enter(label: string, text: string): Promise<void>;
  importPlan(path: string): Promise<void>;
  /** Presses the entry, and gives the text of the file that goes out. */
  receive(entry: string): Promise<string>;
  reopenApp(): Promise<void>;

  /** Waits for the open sheet to be drawn. Points are then in its pixels. */
  waitForSheet(): Promise<void>;
  tap(...points: Point[]): Promise<void>;
  drag(from: Point, to: Point): Promise<void>;

  sees(text: string | RegExp): Promise<boolean>;
  has(name: string, role?: 'button' | 'tab'): Promise<boolean>;
  valueOf(label: string): Promise<string>;
  textsOf(testID: string): Promise<string[]>;
  /** Runs the check until it passes, or time is up. */
  eventually(check: () => Promise<void>): Promise<void>;
}
