import type { LineItem } from '../../../shared/domain/entities';

const riseOf = ({ steps }: LineItem) =>
  steps.find(step => step.type === 'pitch')?.rise;

/**
 * Hips, valleys and rakes are traced on their own, so they follow no roof. These are the ones that
 * had this roof's pitch, given its new one. With a second such roof, they may be that one's.
 */
export function slopedEdges(
  items: readonly LineItem[],
  roof: LineItem,
  edited: LineItem,
): { edges: LineItem[]; isOnlyRoof: boolean } {
  const [was, rise] = [riseOf(roof), riseOf(edited)];
  if (roof.kind !== 'area' || !was || rise === undefined || rise === was) {
    return { edges: [], isOnlyRoof: true };
  }
  const alike = items.filter(
    item => item.tradeId === roof.tradeId && riseOf(item) === was,
  );
  return {
    edges: alike
      .filter(item => item.kind === 'length')
      .map(item => ({
        ...item,
        steps: item.steps.map(step =>
          step.type === 'pitch' ? { ...step, rise } : step,
        ),
      })),
    isOnlyRoof: alike.filter(item => item.kind === 'area').length === 1,
  };
}
