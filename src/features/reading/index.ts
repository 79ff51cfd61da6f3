export {
  BACKGROUND_WORK,
  type BackgroundWork,
} from './application/BackgroundWork';
export { SCALE_READER } from './application/scale/scaleReader';
export type { ScaleOffer, ScaleReading } from './domain/scale/ScaleOffer';
export { SYMBOL_FINDER } from './application/symbols/symbolFinder';
export type { Match } from './domain/symbols/judge';
export type { Pattern } from './domain/symbols/Pattern';
export {
  RoomFinder,
  type FoundRoom,
  type RoomAnswer,
} from './application/rooms/RoomFinder';
export { DRAWING_SNAPS } from './application/snapping/DrawingSnaps';
