import { useLiveStudio } from '../live/useLiveStudio';

export function Background(): null {
  useLiveStudio();
  return null;
}
