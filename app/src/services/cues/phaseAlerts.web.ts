// A browser cannot schedule notifications; a hidden tab goes on beeping instead.
export const CAN_ALERT: boolean = false;

export function allowPhaseAlerts(): Promise<boolean> {
  return Promise.resolve(false);
}

export function setPhaseAlerts(): void {}
