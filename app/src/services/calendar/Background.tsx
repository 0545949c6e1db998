import { useLiveStudio } from '../live/useLiveStudio';
import { useReminderSync } from './useReminderSync';

export function Background(): null {
  useLiveStudio();
  useReminderSync();
  return null;
}
