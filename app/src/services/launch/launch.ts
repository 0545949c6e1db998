import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { FONT_FILES } from '../../theme/fontFiles';

export async function prepareLaunch(): Promise<void> {
  await SplashScreen.preventAutoHideAsync();
  await loadAsync(FONT_FILES);
}

export function finishLaunch(): void {
  SplashScreen.hide();
}
