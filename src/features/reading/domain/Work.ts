/**
 * A long analysis, written so that it can be paused. It yields at least every millisecond or so of
 * desktop time (phones run some twenty times slower), with the share done when it knows it.
 */
export type Work<Result> = Generator<number | void, Result, void>;
