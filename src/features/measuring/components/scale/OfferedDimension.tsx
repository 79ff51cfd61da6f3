import { Line } from 'react-native-svg';
import { INK, toScreen, type BoardView } from '../../../../shared/ui/board';
import { useOfferMoment, useScaleOffer } from '../../hooks/useScaleOffer';
import { Handles } from '../marks/Handles';
import { Pill } from '../marks/Pill';

/** The dimension that the offered scale rests on. It clears off for Calibrate, whose taps go on the same ticks. */
export function OfferedDimension({ view }: { view: BoardView }) {
  const dimension = useScaleOffer()?.offer.dimension;
  const moment = useOfferMoment();
  if (!dimension || !moment || moment === 'calibrating') {
    return null;
  }
  const [a, b] = dimension.line.map(end => toScreen(view, end));
  return (
    <>
      <Line
        x1={a.x}
        y1={a.y}
        x2={b.x}
        y2={b.y}
        stroke={INK.guide}
        strokeWidth={2.5}
      />
      <Handles
        view={view}
        points={dimension.line}
        colour={INK.guide}
        radius={4}
      />
      <Pill
        x={(a.x + b.x) / 2}
        y={(a.y + b.y) / 2}
        text={dimension.text}
        fill={INK.guide}
      />
    </>
  );
}
