// A pose places the hips, bends the spine, and says where each wrist and ankle
// should be. Elbows and knees follow, so bones keep their length and a planted
// foot stays put.
//
// pose: { hip, lean, curl?, nod?, breath?, frontal?, arms, legs }
// limb: { end: (shoulder or hip) => point, toes?: angle, bend?: direction }
// The first of each pair of limbs is the nearer one (frontal: the right one).
import {
  angleOf,
  between,
  dot,
  heading,
  minus,
  plus,
  step,
  unit,
} from './geometry.mjs';

export const BONES = {
  spine: 50,
  upperArm: 30,
  forearm: 27,
  thigh: 43,
  shin: 42,
};
const HAND = 9;
const PALM_HEIGHT = 2.5;
const TOWARDS_VIEWER = [0, 0, 1];

/** A limb that ends at a fixed place. */
export const at = (x, y, toes) => ({ end: (root) => [x, y, root[2]], toes });

export const arm = (upper, lower = upper) => ({
  end: (root) => step(step(root, upper, BONES.upperArm), lower, BONES.forearm),
});

export const leg = (upper, lower = upper, toes = lower - 75) => ({
  end: (root) => step(step(root, upper, BONES.thigh), lower, BONES.shin),
  toes,
});

/** From the ankle to a point of the foot, for toes that point at this angle. */
const inFoot = (toes, ahead, below) =>
  step(step([0, 0, 0], toes, ahead), toes + 90, below);

/** The ankle of a foot whose toes are on the floor at x. At 90 it lies flat. */
export const ankleOver = (x, toes) => minus([x, 3.5, 0], inFoot(toes, 15, 4.5));

export function planted(x, toes = 90) {
  const [ankleX, ankleY] = ankleOver(x, toes);
  return at(ankleX, ankleY, toes);
}

export function blendLimb(a, b, t, lift = 0) {
  const arc = [0, lift * Math.sin(Math.PI * t), 0];
  return {
    end: (root) => plus(between(a.end(root), b.end(root), t), arc),
    toes: between(a.toes, b.toes, t),
  };
}

export function blend(a, b, t) {
  const value = (name) => between(a[name] ?? 0, b[name] ?? 0, t);
  const pair = (name) =>
    a[name].map((limb, i) => blendLimb(limb, b[name][i], t));
  return {
    hip: value('hip'),
    lean: value('lean'),
    curl: value('curl'),
    nod: value('nod'),
    arms: pair('arms'),
    legs: pair('legs'),
  };
}

/** Two bones from `root` towards the limb's end, bent `turn` degrees off it. */
function fold(root, limb, upper, lower, turn) {
  const offset = minus(limb.end(root), root);
  const along = unit(offset);
  const span = Math.min(Math.hypot(...offset), upper + lower);
  const bend = limb.bend ?? heading(angleOf(along) + turn);
  const aside = unit(plus(bend, along, -dot(bend, along)));
  const toJoint = (upper ** 2 - lower ** 2 + span ** 2) / (2 * span);
  const off = Math.sqrt(Math.max(0, upper ** 2 - toJoint ** 2));
  return [
    plus(plus(root, along, toJoint), aside, off),
    plus(root, along, span),
  ];
}

function armJoints(shoulder, limb, turn) {
  const [elbow, wrist] = fold(
    shoulder,
    limb,
    BONES.upperArm,
    BONES.forearm,
    turn
  );
  let fingers = plus(wrist, unit(minus(wrist, elbow)), HAND);
  if (fingers[1] < PALM_HEIGHT) {
    const flat = Math.sqrt(HAND ** 2 - (wrist[1] - PALM_HEIGHT) ** 2);
    fingers = [wrist[0] + flat, PALM_HEIGHT, wrist[2]];
  }
  return { shoulder, elbow, wrist, fingers };
}

function legJoints(hip, limb, frontal) {
  const [knee, ankle] = fold(hip, limb, BONES.thigh, BONES.shin, -90);
  const foot = (ahead, below) =>
    frontal
      ? plus(step(ankle, limb.toes + 90, below), TOWARDS_VIEWER, ahead)
      : plus(ankle, inFoot(limb.toes, ahead, below));
  return { hip, knee, ankle, heel: foot(-3, 3.8), toe: foot(15, 4.5) };
}

export function jointsOf({
  hip,
  lean,
  curl = 0,
  nod = 0,
  breath = 0,
  frontal,
  arms,
  legs,
}) {
  const across = (angle) => (frontal ? heading(angle + 90) : TOWARDS_VIEWER);
  const upper = lean + curl;
  const waist = step(hip, lean, 20);
  const chest = step(waist, upper, BONES.spine - 20);
  const nape = step(chest, upper, 5);
  const side = (index) => (index === 0 ? 1 : -1);
  return {
    hip,
    waist,
    chest,
    nape,
    breath,
    across: across(upper),
    head: step(nape, upper + nod, 16.5),
    crown: heading(upper + nod),
    face: frontal ? TOWARDS_VIEWER : heading(upper + nod + 90),
    arms: arms.map((limb, i) =>
      armJoints(
        plus(chest, across(upper), 18 * side(i)),
        limb,
        frontal ? 90 * side(i) : 90
      )
    ),
    legs: legs.map((limb, i) =>
      legJoints(plus(hip, across(lean), 9 * side(i)), limb, frontal)
    ),
  };
}
