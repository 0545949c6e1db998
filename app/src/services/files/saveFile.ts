import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from './textFile';

/** Offers the file in the share sheet, from where it can be saved or sent. */
export async function saveFile({ name, text, mimeType }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
