import { createContext, useContext, useMemo } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Kind, Sheet } from '../../../shared/domain/entities';
import type { Box } from '../../../shared/domain/geometry/points';
import { looksOf } from '../../../shared/domain/markup/looks';
import { metresPerPx } from '../../../shared/domain/quantities/measure';
import { fromBase, plainUnit } from '../../../shared/domain/units/units';
import type { Camera } from '../../../shared/ui/board';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation, useTrades } from '../../../shared/ui/hooks/useServices';
import type { Patch } from '../domain/patches';
import type { Indexed } from '../domain/ShapeIndex';
import type { Face } from './Face';

/** The sheet on the board. */
export interface OpenSheet {
  readonly sheet: Sheet;
  readonly camera: Camera;
  /** The face of the mode in hand. */
  readonly faces: StoreApi<Face>;
  /** The shapes that touch a box, less those of hidden items. */
  shapesIn(box: Box): Indexed[];
  patchesNow(): readonly Patch[];
}

export const OpenSheetContext = createContext<OpenSheet | null>(null);

export function useOpenSheet(): OpenSheet {
  const open = useContext(OpenSheetContext);
  if (!open) {
    throw new Error('A sheet is opened by the viewer.');
  }
  return open;
}

export const useFace = <T>(select: (face: Face) => T): T =>
  useStore(useOpenSheet().faces, select);

export function useLooks() {
  const items = useJob(job => job.items);
  const trades = useTrades();
  return useMemo(() => looksOf(items, trades), [items, trades]);
}

/** Writes what is measured on the open sheet in the project's units. */
export function useReadings() {
  const notation = useNotation();
  const system = useJob(job => job.project.unitSystem);
  const scale = metresPerPx(useOpenSheet().sheet);
  return useMemo(
    () => ({
      /** From metres, square metres or markers: 20.00 LF. */
      quantity(kind: Kind, size: number): string {
        const unit = plainUnit(kind, system);
        return notation.quantity(fromBase(size, unit), unit);
      },
      /** From sheet pixels: 12'-6". */
      distance: (pixels: number): string =>
        notation.distance({ value: pixels * scale, unit: 'm' }, system),
    }),
    [notation, scale, system],
  );
}
