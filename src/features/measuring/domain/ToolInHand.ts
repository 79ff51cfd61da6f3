import type { Kind } from '../../../shared/domain/entities';

export type Tool = 'select' | 'calibrate' | Kind;

/** The choices that decide what a tap draws, and where that goes. */
export interface ToolInHand {
  readonly tool: Tool;
  /** The label of the tool's mode; null is its usual one. */
  readonly mode: string | null;
  /** Of the measuring tool in hand, or the last one. */
  readonly kind: Kind;
  readonly itemIds: Partial<Record<Kind, string>>;
  readonly isJustMeasuring: boolean;
  readonly isCuttingOut: boolean;
  readonly location: string | null;
}

export const toolInHand = ({
  tool,
  mode,
  kind,
  itemIds,
  isJustMeasuring,
  isCuttingOut,
  location,
}: ToolInHand): ToolInHand => ({
  tool,
  mode,
  kind,
  itemIds,
  isJustMeasuring,
  isCuttingOut,
  location,
});
