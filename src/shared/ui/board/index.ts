export { Board } from './Board';
export { BoardLayer, OnSheet } from './BoardLayer';
export type { Camera } from './Camera';
export { INK } from './ink';
export { useOverview } from './PlanPage';
export type { Device, Hands, Pointer } from './Press';
export { useCamera, useSettledView } from './useCamera';
export { usePlanTiles } from './usePlanTiles';
export {
  boxInView,
  matrixOf,
  toScreen,
  toSheet,
  type BoardView,
  type ScreenPoint,
} from './view';
