export interface Point {
  x: number;
  y: number;
}

/** A cubic Bézier curve. */
export type Curve = [Point, Point, Point, Point];

/** Leaves and arrives heading down, so that bends join into one hairpin road. */
export function bendBetween(from: Point, to: Point): Curve {
  const pull = (to.y - from.y) * 0.82;
  return [
    from,
    { x: from.x, y: from.y + pull },
    { x: to.x, y: to.y - pull },
    to,
  ];
}

/** The first `share` (0 to 1) of a curve, by de Casteljau's construction. */
export function startOf([a, b, c, d]: Curve, share: number): Curve {
  const mix = (from: Point, to: Point): Point => ({
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
  });
  const [ab, bc, cd] = [mix(a, b), mix(b, c), mix(c, d)];
  const abc = mix(ab, bc);
  return [a, ab, abc, mix(abc, mix(bc, cd))];
}

/** A straight line from `from` to the curve, then the curve. */
export function svgPathOf(from: Point, [start, ...rest]: Curve): string {
  const pair = ({ x, y }: Point): string => `${x} ${y}`;
  return `M${pair(from)} L${pair(start)} C${rest.map(pair).join(' ')}`;
}
