export function StreakRescueCard(): null {
  return null;
}
