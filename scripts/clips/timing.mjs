import { clamp } from './geometry.mjs';

export const ease = (t) => (1 - Math.cos(Math.PI * clamp(t))) / 2;

/** From 0 to 1 and back, resting for `pause` of the time at either end. */
export function outAndBack(t, pause = 0.1) {
  const triangle = 1 - Math.abs(2 * t - 1);
  return ease((triangle - pause) / (1 - 2 * pause));
}

/** Phases of [seconds, pose at 0 to 1] as one loop. */
export function loop(...phases) {
  return {
    seconds: phases.reduce((sum, [seconds]) => sum + seconds, 0),
    poseAt(time) {
      let index = 0;
      while (time > phases[index][0]) time -= phases[index++][0];
      return phases[index][1](time / phases[index][0]);
    },
  };
}

export const rep = (seconds, pose, pause) =>
  loop([seconds, (t) => pose(outAndBack(t, pause))]);

export const hold = (pose) =>
  rep(3, (breath) => ({ ...pose(breath), breath }), 0);

/** One rep to each side. */
export function alternating(seconds, pose, pause) {
  const first = (t) => pose(outAndBack(t, pause));
  const second = (t) => {
    const { arms, legs, ...trunk } = first(t);
    return { ...trunk, arms: arms.toReversed(), legs: legs.toReversed() };
  };
  return loop([seconds, first], [seconds, second]);
}

export const both = (limb) => [limb, limb];
