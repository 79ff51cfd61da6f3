import { Refusal } from '../../domain/errors';
import type { Box, Transform } from '../../domain/geometry/points';
import { LIMITS } from '../../domain/limits';
import type { GreyImage, TextRun } from '../../domain/page';
import { token } from '../token';

export class UnreadablePlanError extends Refusal {
  override name = 'UnreadablePlanError';

  constructor() {
    super("This file couldn't be opened");
  }
}

export class OversizedImageError extends Refusal {
  override name = 'OversizedImageError';

  constructor() {
    super(
      `This image is over ${LIMITS.imagePixels / 1e6} megapixels. Save a smaller copy and import that.`,
    );
  }
}

/** The password is missing or wrong. */
export class LockedPlanError extends Refusal {
  override name = 'LockedPlanError';

  constructor(readonly canUnlock: boolean) {
    super(
      canUnlock
        ? 'This PDF is password-protected.'
        : 'This PDF is password-protected, and this device cannot unlock it. Ask for a copy without the password.',
    );
  }
}

/** Part of a page, drawn on white at a size in pixels. */
export interface RegionRequest {
  /** In fractions of the page as displayed (cropped and upright), from its top left. */
  readonly region: Box;
  readonly width: number;
  readonly height: number;
  /** Work called off before it is done rejects with `Cancelled`. */
  readonly signal?: AbortSignal;
}

/** A picture for the screen, which holds memory or a cache file until it is released. */
export interface PlanPicture {
  readonly uri: string;
  release(): void;
}

/** Pictures laid on white paper, lowest first. */
export interface Collage {
  /** In screen pixels. */
  readonly paper: Box;
  /** From the pictures' boxes to screen pixels. */
  readonly toScreen: Transform;
  readonly pictures: readonly { readonly uri: string; readonly box: Box }[];
}

export interface Easel {
  show(collage: Collage): void;
  remove(): void;
}

export interface PlanDocument {
  /** Told from the first bytes, never the name. */
  readonly sourceType: 'pdf' | 'image';
  readonly pageCount: number;
  /** As displayed: a PDF in points before /UserUnit, which no platform applies; an image in pixels. */
  pageSize(page: number): Promise<{ width: number; height: number }>;
  /** Writes the whole page to the file store as a JPEG, `maxSide` long. An image is never enlarged. */
  renderPage(
    page: number,
    maxSide: number,
    path: string,
  ): Promise<{ width: number; height: number }>;
  /** At most 2048 px a side. */
  renderRegion(page: number, request: RegionRequest): Promise<PlanPicture>;
  /** At most a megapixel, since on phones it crosses as base64. */
  readPixels(page: number, request: RegionRequest): Promise<GreyImage>;
  /** Boxes are in fractions of the page. Empty for an image, or where the system offers no text. */
  readText(page: number): Promise<TextRun[]>;
  close(): Promise<void>;
}

/** Draws PDFs and photos. */
export interface PlanRenderer {
  /**
   * Takes a path in the file store. Rejects with `UnreadablePlanError` or `LockedPlanError`.
   * Work on a document opened `inBackground` gives way to the open sheet.
   */
  open(
    uri: string,
    password?: string | null,
    options?: { readonly inBackground?: boolean },
  ): Promise<PlanDocument>;
  /** How many thumbnails can be drawn at once without delaying the open sheet. */
  readonly pagesAtOnce: number;
  /** Gets ready while the user is idle or picking, where the engine is slow to start. */
  warmUp?(): void;
  /** Shows its own pictures, in the view with this `id`, where their addresses are not ones that an image can load. */
  easelIn?(viewId: string): Easel;
}

export const PLAN_RENDERER = token<PlanRenderer>('PlanRenderer');
