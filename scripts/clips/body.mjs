// Dresses a skeleton in overlapping balls, which is all that the painter draws.
import { between, minus, plus } from './geometry.mjs';

// The app's accent colours, from app/src/theme.
const SKIN = [245, 182, 166];
const TOP = [214, 92, 48];
const SHORTS = [110, 110, 110];
const SHOE = [255, 255, 255];
const HAIR = [96, 52, 40];

/** A smooth curve through evenly spaced values. */
function profile(values, t) {
  const last = values.length - 1;
  const weight = (i) => Math.exp(-1.6 * (i - t * last) ** 2);
  const total = values.reduce((sum, _, i) => sum + weight(i), 0);
  return values.reduce((sum, value, i) => sum + value * weight(i), 0) / total;
}

/** `colour` is one for all, or is chosen for each place along the limb. */
function limb(from, to, radii, colour) {
  const count = Math.ceil(Math.hypot(...minus(to, from)) / 0.4);
  return Array.from({ length: count + 1 }, (_, i) => ({
    centre: between(from, to, i / count),
    radius: profile(radii, i / count),
    colour: typeof colour === 'function' ? colour(i / count) : colour,
  }));
}

const upTo = (edge, first, second) => (t) => (t < edge ? first : second);

function trunk({ hip, waist, chest, across, breath }) {
  const depths = [11.2, 10, 9 + breath, 11.2 + breath, 11.8 + breath, 8.4];
  const widths = [5, 5, 4, 5.5, 7, 9];
  return Array.from({ length: 56 }, (_, i) => i / 60).flatMap((t) => {
    const spine = between(between(hip, waist, t), between(waist, chest, t), t);
    const width = profile(widths, t);
    const colour = t < 0.2 ? SHORTS : TOP;
    return limb(
      plus(spine, across, width),
      plus(spine, across, -width),
      [profile(depths, t)],
      colour
    );
  });
}

function head({ nape, chest, head: centre, crown, face }) {
  const place = (up, ahead) => plus(plus(centre, crown, up), face, ahead);
  return [
    limb(between(chest, nape, 0.3), place(-4, -1), [5.4, 4.6, 4.8], SKIN),
    limb(place(0.5, 0.8), place(-5.5, 3.4), [9.6, 8.4, 5.6], SKIN),
    limb(place(-1.4, 9), place(-3, 9.9), [1.3, 1.6], SKIN),
    limb(place(4, 0.2), place(1, -2), [8.4, 9.6], HAIR),
  ];
}

export function ballsOf(joints) {
  const arms = joints.arms.flatMap(({ shoulder, elbow, wrist, fingers }) => [
    limb(between(shoulder, joints.chest, 0.4), shoulder, [6.4, 5.9], TOP),
    limb(shoulder, elbow, [6, 5.4, 5, 3.8], upTo(0.33, TOP, SKIN)),
    limb(elbow, wrist, [3.9, 4.4, 3.3, 2.6], SKIN),
    limb(wrist, fingers, [2.7, 3.6, 2.2], SKIN),
  ]);
  const legs = joints.legs.flatMap(({ hip, knee, ankle, heel, toe }) => [
    limb(hip, knee, [9.4, 8.8, 7.4, 5.4], upTo(0.58, SHORTS, SKIN)),
    limb(knee, ankle, [5.4, 6.4, 4.8, 3.5, 3.3], upTo(0.9, SKIN, SHOE)),
    limb(heel, toe, [4.3, 4, 3.4], SHOE),
    limb(ankle, between(heel, toe, 0.7), [4, 3.4], SHOE),
  ]);
  return [trunk(joints), ...head(joints), ...arms, ...legs].flat();
}
