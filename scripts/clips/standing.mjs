// Movements on the feet. `d` runs from 0 at rest to 1 at the turning point.
import { between, plus } from './geometry.mjs';
import {
  ankleOver,
  arm,
  at,
  blend,
  blendLimb,
  leg,
  planted,
} from './skeleton.mjs';
import { alternating, both, ease, hold, loop, rep } from './timing.mjs';

const TOES_X = 15;
const HIP_Y = 93;
const FLAT = planted(TOES_X);
const swung = (angle) => both(arm(angle, angle - 12));

function crouch(d, armAngle) {
  return {
    hip: [-25 * Math.sin((d * Math.PI) / 2), HIP_Y - 46 * d ** 1.3, 0],
    lean: 42 * d,
    curl: -6 * d,
    nod: -20 * d,
    arms: swung(armAngle),
    legs: both(FLAT),
  };
}

function tiptoe(d, armAngle = 182, inAir = 0) {
  const toes = 90 + 42 * d;
  const ankle = plus(ankleOver(TOES_X, toes), [0, inAir, 0]);
  return {
    hip: plus(ankle, [0, 85, 0]),
    lean: 0,
    arms: swung(armAngle),
    legs: both(at(ankle[0], ankle[1], toes)),
  };
}

/** From take-off, with the arms overhead, to standing still again. */
function jump(height) {
  const inAir = (t) => {
    const rise = 4 * t * (1 - t);
    return tiptoe(
      Math.min(1, 2 * rise),
      between(40, 110, t ** 3) - 25 * rise,
      height * rise ** 2
    );
  };
  return [
    [0.5, inAir],
    [
      0.22,
      (t) => crouch(0.45 * Math.sin((t * Math.PI) / 2), between(110, 160, t)),
    ],
    [0.48, (t) => crouch(0.45 * (1 - ease(t)), between(160, 182, t))],
  ];
}

function lunge(d) {
  const back = blendLimb(FLAT, planted(-88, 168), Math.min(1, 1.6 * d), 9);
  return {
    hip: [-40 * d ** 0.85, HIP_Y - 41 * d ** 1.25, 0],
    lean: 8 * d,
    arms: [arm(182 - 40 * d, 170 - 115 * d), arm(182 + 40 * d, 170 - 35 * d)],
    legs: [back, FLAT],
  };
}

function stride(d, bounce) {
  const raised = leg(180 - 92 * d, 180 + 32 * Math.sin(2.6 * d), 90 + 32 * d);
  const pumping = (by) => arm(180 + by * d, 100 + by * d);
  const { hip, legs } = tiptoe(bounce * d ** 0.5, 0, 4 * bounce * d ** 2);
  return {
    hip,
    lean: 2,
    arms: [pumping(48), pumping(-48)],
    legs: [raised, legs[1]],
  };
}

function jack(t) {
  const open = (1 - Math.cos(2 * Math.PI * t)) / 2;
  const spread = 17 * ease(1.3 * open - 0.15);
  const hop = 8 * Math.abs(Math.sin(2 * Math.PI * t));
  const raised = 10 + 145 * open;
  return {
    frontal: true,
    hip: [0, 8 + 85 * Math.cos((spread * Math.PI) / 180) + hop, 0],
    lean: 0,
    arms: [1, -1].map((side) =>
      arm(180 - side * raised, 180 - side * (raised + 32 * open))
    ),
    legs: [1, -1].map((side) =>
      leg(180 - side * spread, 180 - side * spread, 90)
    ),
  };
}

function burpee() {
  const hands = both(at(38, 4));
  const tuck = {
    hip: [-16, 46, 0],
    lean: 68,
    curl: 14,
    nod: -25,
    arms: hands,
    legs: both(FLAT),
  };
  const plank = {
    hip: [-10, 45, 0],
    lean: 73,
    nod: -5,
    arms: hands,
    legs: both(planted(-92, 170)),
  };
  const kick = (t) => {
    const [pose, arc] = [blend(tuck, plank, t), Math.sin(Math.PI * t)];
    return {
      ...pose,
      hip: plus(pose.hip, [0, 24 * arc, 0]),
      lean: pose.lean + 27 * arc,
      legs: both(blendLimb(FLAT, plank.legs[0], t, 22)),
    };
  };
  const down = (t, armAngle) => blend(crouch(t, armAngle), tuck, t ** 2);
  return loop(
    [0.7, (t) => down(ease(t), between(182, 150, t))],
    [0.5, (t) => kick(ease(t))],
    [0.3, () => plank],
    [0.5, (t) => kick(1 - ease(t))],
    [0.45, (t) => down(1 - t ** 2, between(150, 40, t ** 2))],
    ...jump(14)
  );
}

/** `view` is the height of the picture, and `centre` the x in its middle. */
export const STANDING = {
  squat: { view: 215, ...rep(3, (d) => crouch(d, 182 - 88 * d), 0.06) },
  jumpSquat: {
    view: 275,
    ...loop(
      [0.85, (t) => crouch(0.9 * ease(t), between(182, 228, ease(t)))],
      [0.25, (t) => crouch(0.9 * (1 - t ** 2), between(228, 40, t ** 1.5))],
      ...jump(22)
    ),
  },
  lunge: { view: 215, centre: -32, ...alternating(2.5, lunge, 0.05) },
  wallSit: {
    view: 175,
    centre: -18,
    wall: -55,
    ...hold((breath) => ({
      hip: [-43, 50, 0],
      lean: 0,
      nod: 2 - 4 * breath,
      arms: both(arm(94 - 3 * breath, 90 - 3 * breath)),
      legs: both(FLAT),
    })),
  },
  calfRaise: { view: 222, ...rep(2.5, (d) => tiptoe(d), 0.14) },
  march: { view: 215, ...alternating(0.75, (d) => stride(d, 0), 0) },
  highKnees: { view: 230, ...alternating(0.42, (d) => stride(d, 1), 0) },
  jumpingJack: { view: 250, ...loop([1.17, jack]) },
  burpee: { view: 265, centre: -25, ...burpee() },
};
