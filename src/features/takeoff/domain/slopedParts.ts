import type { LineItem } from '../../../shared/domain/entities';

const riseOf = ({ steps }: LineItem) =>
  steps.find(step => step.type === 'pitch')?.rise;

/**
 * A roof's hips, valleys, rakes and framing each hold a pitch of their own. These are the ones that
 * had the roof's, given its new one. With a second such roof, they may be that one's.
 */
export function slopedParts(
  items: readonly LineItem[],
  roof: LineItem,
  edited: LineItem,
): { parts: LineItem[]; isOnlyRoof: boolean } {
  const [was, rise] = [riseOf(roof), riseOf(edited)];
  if (roof.kind !== 'area' || !was || rise === undefined || rise === was) {
    return { parts: [], isOnlyRoof: true };
  }
  const isOnRoof = ({ follows }: LineItem) =>
    follows.some(({ itemId }) => itemId === roof.id);
  const alike = items.filter(
    item =>
      item.id !== roof.id &&
      riseOf(item) === was &&
      (item.tradeId === roof.tradeId || isOnRoof(item)),
  );
  const parts = alike.filter(item => item.kind === 'length' || isOnRoof(item));
  return {
    parts: parts.map(item => ({
      ...item,
      steps: item.steps.map(step =>
        step.type === 'pitch' ? { ...step, rise } : step,
      ),
    })),
    isOnlyRoof: parts.length === alike.length,
  };
}
