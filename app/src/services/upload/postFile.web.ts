import type { Answer, Destination, Transfer } from './transfer';

/** `fetch` does not tell how far an upload is. */
export function postFile(
  { url, field, authorization }: Destination,
  { asset, signal, onProgress }: Transfer
): Promise<Answer> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const form = new FormData();
    form.set(field, asset.file as Blob);
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.setRequestHeader('authorization', authorization);
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(loaded / total);
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () =>
      reject(new Error('The upload broke off'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
