import { File, UploadType } from 'expo-file-system';

import type { Answer, Destination, Transfer } from './transfer';

/** The system streams the file; `fetch` would read it all into memory. */
export function postFile(
  { url, field, authorization }: Destination,
  { asset, signal, onProgress }: Transfer
): Promise<Answer> {
  return new File(asset.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: field,
    headers: { authorization },
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(bytesSent / totalBytes),
  });
}
