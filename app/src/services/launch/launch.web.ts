import { FontDisplay, loadAsync } from 'expo-font';

import { useLanguage } from '../../i18n/languageStore';
import { FONT_FILES } from '../../theme/fontFiles';
import { keepOfflineCopy } from './offlineCopy.web';

/** Text is painted at once, and takes on the font when it has arrived. */
export async function prepareLaunch(): Promise<void> {
  useLanguage.subscribe(
    ({ locale }) => (document.documentElement.lang = locale)
  );
  for (const [name, uri] of Object.entries(FONT_FILES)) {
    loadAsync(name, { uri, display: FontDisplay.SWAP }).catch(console.warn);
  }
}

export function finishLaunch(): void {
  document.getElementById('splash')?.remove();
  if (!__DEV__) keepOfflineCopy().catch(console.warn);
}
