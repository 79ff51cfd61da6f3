import { letteringOf } from '../domain/Lettering';
import { readSheetText } from '../domain/names/readSheetText';
import { findSnapPoints } from '../domain/snapping/findSnapPoints';
import { surveyWalls } from '../domain/rooms/survey';
import { tracePastScreens, traceRoom } from '../domain/rooms/traceRoom';
import { measureDimension } from '../domain/scale/measureDimension';
import { offerScales } from '../domain/scale/offerScales';
import { readScaleText } from '../domain/scale/readScaleText';
import { findSymbols } from '../domain/symbols/findSymbols';
import { judgeSightings } from '../domain/symbols/judge';
import { learnSymbol } from '../domain/symbols/learnSymbol';
import { refineSymbol } from '../domain/symbols/refineSymbol';

/** Everything that can run in the background. Each takes one plain value and gives one, as both cross to a worker. */
export const ANALYSES = {
  letteringOf,
  readSheetText,
  findSnapPoints,
  surveyWalls,
  traceRoom,
  tracePastScreens,
  readScaleText,
  measureDimension,
  offerScales,
  learnSymbol,
  findSymbols,
  refineSymbol,
  judgeSightings,
};
