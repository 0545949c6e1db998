import count from '../../../assets/sounds/count.wav';
import done from '../../../assets/sounds/done.wav';
import rest from '../../../assets/sounds/rest.wav';
import work from '../../../assets/sounds/work.wav';

export const SOUND_FILES = { count, work, rest, done };

export type Sound = keyof typeof SOUND_FILES;
