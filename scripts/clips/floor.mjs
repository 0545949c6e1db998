// Movements on the floor. `d` runs from 0 at rest to 1 at the turning point.
import { between, step } from './geometry.mjs';
import {
  ankleOver,
  arm,
  at,
  blendLimb,
  BONES,
  leg,
  planted,
} from './skeleton.mjs';
import { alternating, both, hold, rep } from './timing.mjs';

const LEG = BONES.thigh + BONES.shin;
const LYING_Y = 11;
const PALM_Y = 4;

/** One line from the heels to the head. */
function board(lean, arms) {
  const toes = lean + 95;
  return {
    hip: step(ankleOver(-76, toes), lean, LEG),
    lean,
    nod: -6,
    arms: both(arms),
    legs: both(planted(-76, toes)),
  };
}

function kneePushUp(d) {
  const lean = between(54.5, 79, d);
  const knee = [-36, 6, 0];
  const [x, y] = step(knee, 300, BONES.shin);
  return {
    hip: step(knee, lean, BONES.thigh),
    lean,
    arms: both(at(44, PALM_Y)),
    legs: both(at(x, y, 262)),
  };
}

function sidePlank(breath) {
  const lean = 75.8 - 0.6 * breath;
  const forearmAhead = {
    end: ([x]) => [x + 17, PALM_Y, 21],
    bend: [-1, -1, -1],
  };
  return {
    frontal: true,
    hip: step([-74, 16, 0], lean, LEG),
    lean,
    arms: [forearmAhead, arm(-4 + 3 * breath)],
    legs: [2, -4].map((inward) =>
      leg(lean + 180 + inward, lean + 180 + inward, lean + 90)
    ),
  };
}

function bridge(d) {
  const lean = -90 - 29 * d;
  return {
    hip: step([-42, LYING_Y, 0], lean, -BONES.spine),
    lean,
    nod: 33 * d,
    arms: both(at(14.5, PALM_Y)),
    legs: both(planted(62)),
  };
}

function birdDog(d) {
  const reaching = (t) =>
    arm(180 - 95 * t, 180 - 95 * t - 22 * Math.sin(Math.PI * t));
  const kicking = (t) =>
    leg(180 + 90 * t, 273 - 3 * t + 14 * Math.sin(Math.PI * t), 252 - 55 * t);
  return {
    hip: [-20, 49, 0],
    lean: 76,
    nod: 6,
    arms: [reaching(d), reaching(0)],
    legs: [kicking(0), kicking(d)],
  };
}

function deadBug(d) {
  const lowering = (t) => leg(78 * t, 90 - 8 * t);
  return {
    hip: [6, LYING_Y, 0],
    lean: -90,
    arms: [arm(-80 * d), arm(0)],
    legs: [lowering(0), lowering(d)],
  };
}

function superman(d) {
  return {
    hip: [-6, LYING_Y, 0],
    lean: 89 - 6 * d,
    curl: -11 * d,
    nod: -4 + 8 * d,
    arms: both(arm(97 - 24 * d)),
    legs: both(leg(268 + 13 * d, 270 + 14 * d, 248 + 12 * d)),
  };
}

function crunch(d) {
  return {
    hip: [6, LYING_Y, 0],
    lean: -90 + 8 * d,
    curl: 32 * d,
    nod: 4 + 10 * d,
    arms: both(arm(84 - 2 * d, 72 + 6 * d)),
    legs: both(planted(68)),
  };
}

function climber(d) {
  const back = planted(-76, 168);
  return {
    hip: [4.5, 53, 0],
    lean: 82,
    nod: -8,
    arms: both(at(54, PALM_Y)),
    legs: [blendLimb(back, at(-10, 27, 190), d, 7), back],
  };
}

const wide = (movement, view = 145) => ({ view, ...movement });

export const FLOOR = {
  pushUp: wide(
    rep(2.5, (d) => board(between(72.6, 88.5, d), at(49, PALM_Y)), 0.06)
  ),
  kneePushUp: wide(rep(2.5, kneePushUp, 0.06)),
  plank: wide(hold((breath) => board(83.4 - 0.3 * breath, at(83, PALM_Y)))),
  sidePlank: wide(hold(sidePlank), 172),
  gluteBridge: wide(rep(3, bridge, 0.12)),
  birdDog: wide(alternating(2.5, birdDog, 0.12), 155),
  deadBug: wide(alternating(2.5, deadBug, 0.06), 155),
  superman: wide(rep(3, superman, 0.16), 160),
  crunch: wide(rep(2.5, crunch)),
  mountainClimber: wide(alternating(0.625, climber, 0)),
};
