import { stageMinutes, stageSeconds } from '@gym/core/workout/estimate';
import {
  advance,
  beginAt,
  endPhase,
  pause,
  phasesAhead,
  type Playable,
  type Position,
  readPosition,
  repeatSet,
  resume,
  secondsToGo,
} from '@gym/core/workout/position';
import { describe, expect, it } from 'vitest';

const timed = (id: string, more: Partial<Playable> = {}): Playable => ({
  id,
  mode: 'timed',
  sets: 2,
  workSec: 30,
  restSec: 10,
  ...more,
});
const stage = [timed('a'), timed('b', { restSec: null }), timed('c')];
const squats = timed('squats', { mode: 'reps', reps: 8, restSec: 60 });

describe('a position in a stage', () => {
  it('runs through timed exercises untouched, in the estimated time', () => {
    let position: Position | null = beginAt(stage, 0);
    let remaining = stage;
    const finishedAt = [];
    for (let now = 0; position; now += 1013) {
      const step = advance(position, remaining, now);
      position = step.position;
      if (step.finished) {
        finishedAt.push(step.finished.at / 1000);
        remaining = remaining.slice(1);
      }
    }
    expect(finishedAt).toEqual([75, 145, 220]);
    expect(stageSeconds(stage)).toBe(220);
    expect(stageMinutes(stage)).toBe(4);
    expect(secondsToGo(beginAt(stage, 0)!, stage.slice(1), 42_300)).toBe(178);
  });

  it('catches up to the end of the current exercise and no further', () => {
    const { position, finished } = advance(beginAt(stage, 0)!, stage, 3600_000);
    expect(finished).toEqual({ exerciseId: 'a', at: 75_000 });
    expect(position!.exercise.id).toBe('b');
    expect(readPosition(position!, 3600_000)).toMatchObject({
      phase: 'ready',
      secondsLeft: 5,
    });
  });

  it('completes nothing more when it sleeps through the rest between two', () => {
    const woken = advance(beginAt(stage, 0)!, stage.slice(1), 3600_000);
    expect(woken.finished).toBeUndefined();
    expect(woken.position!.startedAt).toBe(3600_000);
  });

  it('stands still while paused', () => {
    const paused = pause(beginAt(stage, 0)!, 15_000);
    expect(advance(paused, stage, 900_000)).toEqual({ position: paused });
    expect(phasesAhead(paused, 16_000)).toEqual([]);
    const resumed = resume(paused, 900_000);
    expect(readPosition(resumed, 901_000).secondsLeft).toBe(19);
  });

  it('takes back a Done that was tapped by mistake', () => {
    const resting = endPhase(beginAt([squats], 0)!, 20_000);
    expect(readPosition(repeatSet(resting, 21_000), 99_000)).toMatchObject({
      phase: 'work',
      set: 1,
    });
  });

  it('knows which phases will begin without a tap', () => {
    const lifting = beginAt([squats], 0)!;
    expect(phasesAhead(lifting, 1000)).toEqual([]);
    expect(phasesAhead(endPhase(lifting, 20_000), 21_000)).toMatchObject([
      { phase: 'work', set: 2, at: 80_000 },
    ]);
  });

  it('keeps running when the clock is set back', () => {
    const { position } = advance(beginAt(stage, 3600_000)!, stage, 10_000);
    expect(readPosition(position!, 12_000).secondsLeft).toBe(3);
  });
});
