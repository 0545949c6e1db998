// Paints lit balls on a mat into raw RGB, with a depth buffer.
import { between, clamp, dot, heading, unit } from './geometry.mjs';

export const WIDTH = 1536;
export const HEIGHT = 864;

// The player's frame has this colour, so the clip has no visible edge.
const FIELD = [20, 20, 20];
const GLOW = [58, 22, 25];
const MAT = [44, 44, 44];
const SHADOW = 24;
const WALL = [70, 70, 70];
const [LIGHT_X, LIGHT_Y, LIGHT_Z] = unit([0.35, 0.65, 0.68]);

// The camera is a little to the front and above, so that both sides show.
const [TURN_SIN, TURN_COS] = heading(12);
const [TILT_SIN, TILT_COS] = heading(7);
const RIGHT = [TURN_COS, 0, -TURN_SIN];
const UP = [-TURN_SIN * TILT_SIN, TILT_COS, -TURN_COS * TILT_SIN];
const NEAR = [TURN_SIN * TILT_COS, TILT_SIN, TURN_COS * TILT_COS];

function backdrop({ view, wall }, scale, floorY, centre) {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 3);
  for (let row = 0; row < HEIGHT; row++) {
    for (let column = 0; column < WIDTH; column++) {
      const right = (column - WIDTH / 2) / scale;
      const up = (floorY - row) / scale;
      const ahead = -up / TILT_SIN;
      const x = right * TURN_COS + ahead * TURN_SIN;
      const z = ahead * TURN_COS - right * TURN_SIN;
      const inGlow = Math.hypot(right, up - view * 0.28) < view * 0.45 && z < 0;
      const inWall =
        wall && z < 0 && up < 150 && Math.abs(right + centre - wall + 4) < 4;
      const onMat = (x / 108) ** 8 + (z / 42) ** 8 < 1;
      const colour = inWall ? WALL : onMat ? MAT : inGlow ? GLOW : FIELD;
      pixels.set(colour, 3 * (row * WIDTH + column));
    }
  }
  return pixels;
}

/** Calls `paint` for each pixel of an ellipse, with its place from -1 to 1. */
function eachPixel([x, y], width, height, paint) {
  const lastRow = Math.min(HEIGHT - 1, y + height);
  for (let row = Math.max(0, Math.ceil(y - height)); row <= lastRow; row++) {
    const v = (y - row) / height;
    const half = width * Math.sqrt(Math.max(0, 1 - v * v));
    for (let column = Math.ceil(x - half); column <= x + half; column++) {
      paint(row * WIDTH + column, (column - x) / width, v);
    }
  }
}

export function painterFor(movement) {
  const { view, centre = 0 } = movement;
  const scale = HEIGHT / view;
  const floorY = HEIGHT * (view < 173 ? 0.82 : 0.9);
  const empty = backdrop(movement, scale, floorY, centre);
  const onScreen = ([x, y, z]) => [
    WIDTH / 2 + scale * dot([x - centre, y, z], RIGHT),
    floorY - scale * dot([x - centre, y, z], UP),
  ];

  return (balls) => {
    const pixels = Buffer.from(empty);
    for (const {
      centre: [x, , z],
      radius,
    } of balls) {
      const size = radius * scale;
      eachPixel(onScreen([x, 0, z]), size, size * TILT_SIN, (at) =>
        pixels.fill(SHADOW, 3 * at, 3 * at + 3)
      );
    }

    const depths = new Float32Array(WIDTH * HEIGHT).fill(-Infinity);
    for (const { centre: place, radius, colour } of balls) {
      const near = dot(place, NEAR);
      // The far arm and leg are darker, which tells the two sides apart.
      const haze = between(0.62, 1, clamp((place[2] + 16) / 20));
      eachPixel(onScreen(place), radius * scale, radius * scale, (at, u, v) => {
        const w = Math.sqrt(Math.max(0, 1 - u * u - v * v));
        if (near + w * radius <= depths[at]) return;
        depths[at] = near + w * radius;
        const light =
          haze * (0.68 + 0.32 * (u * LIGHT_X + v * LIGHT_Y + w * LIGHT_Z));
        for (let c = 0; c < 3; c++) pixels[3 * at + c] = colour[c] * light;
      });
    }
    return pixels;
  };
}
