import { LIMITS } from '@gym/core/api/limits';
import { Refusal, type RefusalCode } from '@gym/core/api/refusals';
import { requestPath } from '@gym/core/api/requestPath';
import { uploadVideo, VIDEO_FIELD } from '@gym/core/media/api';

import { serverUrl } from '../api/address';
import { reportUnauthenticated } from '../api/call';
import { Unreachable } from '../api/errors';
import { readToken } from '../token/token';
import { postFile } from './postFile';
import type { Transfer } from './transfer';

async function exchange(
  studioId: string,
  transfer: Transfer
): Promise<string | Refusal> {
  const token = await readToken();
  const { status, body } = await postFile(
    {
      url: serverUrl(requestPath(uploadVideo, { query: { studioId } })),
      field: VIDEO_FIELD,
      authorization: `Bearer ${token}`,
    },
    transfer
  );
  // A proxy with a lower limit answers with a page of its own.
  if (status === 413) return new Refusal('too_large');
  const reply: unknown = JSON.parse(body);
  if (status < 300) return uploadVideo.reply.parse(reply).videoKey;
  if (status === 401) await reportUnauthenticated(token);
  return new Refusal((reply as { code: RefusalCode }).code);
}

/** Gives the video's key, or throws `Refusal` or `Unreachable`. */
export async function sendVideo(
  studioId: string,
  transfer: Transfer
): Promise<string> {
  if ((transfer.asset.fileSize ?? 0) > LIMITS.videoBytes)
    throw new Refusal('too_large');
  const outcome = await exchange(studioId, transfer).catch((cause: unknown) => {
    throw new Unreachable('The upload did not get through', { cause });
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
