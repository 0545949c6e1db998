import { FontDisplay, loadAsync } from 'expo-font';

import { FONT_FILES } from '../../theme/fontFiles';

/** Text is painted at once, and takes on the font when it has arrived. */
export async function prepareLaunch(): Promise<void> {
  for (const [name, uri] of Object.entries(FONT_FILES)) {
    loadAsync(name, { uri, display: FontDisplay.SWAP }).catch(console.warn);
  }
}

export function finishLaunch(): void {
  document.getElementById('splash')?.remove();
}
