import { create } from 'zustand';

import { deviceStorage } from '../storage/storage';

const KEY = 'cueSwitches';

const ALL_ON = { beeps: true, haptics: true, voice: true, alerts: true };

export type CueSwitch = keyof typeof ALL_ON;

export const useCueSwitches = create(() => ALL_ON);

export function setCueSwitch(name: CueSwitch, on: boolean): void {
  useCueSwitches.setState({ [name]: on });
  deviceStorage.set(KEY, useCueSwitches.getState()).catch(console.warn);
}

deviceStorage
  .get<typeof ALL_ON>(KEY)
  .then((stored) => useCueSwitches.setState({ ...stored }), console.warn);
