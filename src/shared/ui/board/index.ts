export { Board } from './Board';
export { BoardLayer, OnSheet } from './BoardLayer';
export type { Camera } from './Camera';
export { INK } from './ink';
export { Picture, SheetPicture } from './Pictures';
export { useOverview } from './PlanPage';
export type { Hands, Pointer } from './Press';
export { useCamera } from './useCamera';
export {
  boxInView,
  matrixOf,
  toScreen,
  toSheet,
  type BoardView,
  type ScreenPoint,
} from './view';
export { ZOOM_STEP, ZoomButtons } from './ZoomButtons';
