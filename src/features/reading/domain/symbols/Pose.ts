import { TURN, type Edge } from './EdgeMap';

/** How a symbol is put on the sheet: mirrored or not, then turned, then moved. */
export interface Pose {
  readonly x: number;
  readonly y: number;
  /** In radians. */
  readonly angle: number;
  readonly mirrored: boolean;
}

export function posed(edges: readonly Edge[], pose: Pose): Edge[] {
  const cos = Math.cos(pose.angle);
  const sin = Math.sin(pose.angle);
  const steps = Math.round((pose.angle * TURN) / (2 * Math.PI));
  const flip = pose.mirrored ? -1 : 1;
  const start = pose.mirrored ? steps + TURN / 2 : steps;
  return edges.map(({ x, y, facing, strength }) => ({
    x: pose.x + flip * x * cos - y * sin,
    y: pose.y + flip * x * sin + y * cos,
    facing: (start + flip * facing) & (TURN - 1),
    strength,
  }));
}

/** The pose that takes edges on the sheet back to where they are in the symbol. */
export function reversed({ x, y, angle, mirrored }: Pose): Pose {
  const back = { x: 0, y: 0, angle: mirrored ? angle : -angle, mirrored };
  const [origin] = posed([{ x: -x, y: -y, facing: 0, strength: 0 }], back);
  return { ...back, x: origin.x, y: origin.y };
}
