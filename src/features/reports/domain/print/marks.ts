import type { Settings } from '../../../../shared/domain/entities';
import type { Box, Transform } from '../../../../shared/domain/geometry/points';

export interface PageSize {
  readonly widthPt: number;
  readonly heightPt: number;
}

export const PAPERS: Record<Settings['paper'], PageSize> = {
  letter: { widthPt: 612, heightPt: 792 },
  a4: { widthPt: 595, heightPt: 842 },
};

export const INKS = {
  text: '#0F172A',
  soft: '#475569',
  accent: '#1E3A8A',
  caution: '#92400E',
  rule: '#CBD5E1',
  band: '#F1F5F9',
  paper: '#FFFFFF',
};

export interface Lettering {
  readonly size: number;
  readonly bold?: boolean;
  readonly colour?: string;
}

/** One line of text, by the top left of its box. */
export interface TextMark extends Lettering {
  readonly type: 'text';
  readonly text: string;
  readonly x: number;
  readonly y: number;
  /** It was placed by its right end. */
  readonly isFigure?: boolean;
}

export interface BoxMark extends Box {
  readonly type: 'box';
  readonly fill: string;
}

export interface PathMark {
  readonly type: 'path';
  readonly d: string;
  readonly fill?: string;
  readonly fillOpacity?: number;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly dash?: readonly number[];
  readonly transform?: Transform;
}

/** As large as its box allows, from the box's top left. */
export interface PictureMark extends Box {
  readonly type: 'picture';
  readonly uri: string;
}

/** What a document that flows over pages is made of. */
export type FlowMark = TextMark | BoxMark | PictureMark;

/** Something on a page, in points from its top left. */
export type Mark = FlowMark | PathMark;

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): BoxMark => ({ type: 'box', x, y, width, height, fill });
