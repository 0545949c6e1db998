// Centimetres: x to the right, y up from the floor, z towards the viewer.
// Angles are degrees on a clock face: 0 is up, 90 right, 180 down.

export const plus = (a, b, times = 1) => a.map((v, i) => v + b[i] * times);
export const minus = (a, b) => plus(a, b, -1);
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const unit = (a) => a.map((v) => v / Math.hypot(...a));
export const clamp = (v) => Math.min(1, Math.max(0, v));

export function between(a, b, t) {
  return Array.isArray(a) ? plus(a, minus(b, a), t) : a + (b - a) * t;
}

export function heading(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return [Math.sin(radians), Math.cos(radians), 0];
}

export const angleOf = ([x, y]) => (Math.atan2(x, y) * 180) / Math.PI;

export const step = (from, degrees, length) =>
  plus(from, heading(degrees), length);
