import { token } from '../../../shared/application/token';
import type { Work } from '../domain/Work';
import type { ANALYSES } from './analyses';

type Analyses = typeof ANALYSES;

export type AnalysisName = keyof Analyses;

export type InputOf<Name extends AnalysisName> = Parameters<Analyses[Name]>[0];

export type ResultOf<Name extends AnalysisName> =
  ReturnType<Analyses[Name]> extends Work<infer Result> ? Result : never;

export interface WorkOptions {
  /** Work called off before it is done rejects with `Cancelled`. */
  readonly signal?: AbortSignal;
  /** The share done, from 0 to 1. */
  readonly onProgress?: (share: number) => void;
}

/** Runs an analysis without holding up the screen. The input is left as it was. */
export interface BackgroundWork {
  run<Name extends AnalysisName>(
    name: Name,
    input: InputOf<Name>,
    options?: WorkOptions,
  ): Promise<ResultOf<Name>>;
}

export const BACKGROUND_WORK = token<BackgroundWork>('BackgroundWork');
