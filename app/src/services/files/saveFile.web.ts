import { MINUTE_MS } from '@gym/core/time/days';

import type { TextFile } from './textFile';

export async function saveFile({ name, text, mimeType }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // The browser reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
