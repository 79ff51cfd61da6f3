import type { SheetPoint, Transform } from '../geometry/points';

/** A PDF sheet has this many pixels to the point, after /UserUnit. */
export const PX_PER_POINT = 2;

export const THUMBNAIL_SIDE = 720;

/** One page of a stored plan file, and the pixel space it was given at import. */
export interface Drawing {
  /** A path in the file store, never an absolute one. */
  readonly sourceFile: string;
  readonly sourceType: 'pdf' | 'image';
  readonly pageIndex: number;
  readonly widthPx: number;
  readonly heightPx: number;
  /** The file's name as the user knows it. */
  readonly fileName: string;
  /** Stays on this device: no export or project file holds it. */
  readonly password: string | null;
}

/** A drawing that an addendum replaced. */
export interface SupersededDrawing extends Drawing {
  /** From its pixel space into the sheet's present one. */
  readonly toSheet: Transform;
  readonly replacedAt: string;
}

export interface SheetView {
  readonly centre: SheetPoint;
  /** Screen pixels per sheet pixel. */
  readonly zoom: number;
}

export interface Sheet extends Drawing {
  readonly id: string;
  readonly projectId: string;
  readonly name: string;
  /** A path in the file store; empty until the thumbnail is drawn. */
  readonly thumbnailUri: string;
  readonly scaleUnitsPerPx: number | null;
  readonly scaleUnit: 'ft' | 'm' | null;
  readonly calibrationPoints: readonly [SheetPoint, SheetPoint] | null;
  readonly sortOrder: number;
  /** The scale agrees with a known dimension, rather than only being picked or read from a note. */
  readonly scaleChecked: boolean;
  readonly needsMeasurement: boolean;
  readonly repeats: number;
  /** Clockwise, and only a way of looking: stored points never turn. */
  readonly turn: 0 | 90 | 180 | 270;
  readonly lastView: SheetView | null;
  /** A name that the user typed is never replaced from the title block. */
  readonly nameIsTyped: boolean;
  /** The page's words, for search; null until the page has been read. */
  readonly searchText: string | null;
  /** Oldest first. */
  readonly superseded: readonly SupersededDrawing[];
}

export type SheetScale = Pick<Sheet, 'scaleUnitsPerPx' | 'scaleUnit'>;
