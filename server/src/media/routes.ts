import multipart from '@fastify/multipart';
import serveFiles from '@fastify/static';
import { Refusal } from '@gym/core/api/refusals';
import { getVideo, streamVideo, uploadVideo } from '@gym/core/media/api';
import { eq } from 'drizzle-orm';
import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';

import type { Context } from '../context';
import { requireMember, tokenOf } from '../http/access';
import { publicUrlOf } from '../http/publicUrl';
import { route } from '../http/route';
import { startConverter } from './converter';
import { clipName, makeFolders, videoFolder } from './files';
import { isValidSignature, signedVideoUrl, signingSecret } from './signing';
import { videos } from './tables';
import { receiveVideo } from './upload';

/** Players rely on HTTP's own answer, which tells them the real length. */
function answerBadRange(
  error: FastifyError & { headers?: Record<string, string> },
  _request: FastifyRequest,
  reply: FastifyReply
): void {
  reply.header('cache-control', 'no-store');
  if (error.statusCode !== 416) throw error;
  void reply
    .code(416)
    .headers(error.headers ?? {})
    .send();
}

export async function registerMedia(
  app: FastifyInstance,
  ctx: Context
): Promise<void> {
  const { db, settings } = ctx;
  // Read now, so that signing needs no query, even inside a transaction.
  await signingSecret(db);
  await makeFolders(settings);
  await app.register(serveFiles, {
    root: videoFolder(settings),
    serve: false,
    cacheControl: false,
  });

  await app.register(multipart, { limits: { parts: 10, fieldSize: 1024 } });

  const converter = startConverter(ctx);
  app.addHook('onClose', converter.stop);

  route(app, uploadVideo, async ({ caller, request }) => {
    const videoKey = await receiveVideo(ctx, caller.studioId, request);
    void converter.wake();
    return { videoKey };
  });

  route(app, getVideo, async ({ params: { key }, request }) => {
    const [video] = await db.select().from(videos).where(eq(videos.key, key));
    if (!video?.studioId) throw new Refusal('not_found');
    await requireMember(ctx, tokenOf(request), video.studioId);
    if (video.status === 'failed') throw new Refusal('video_failed');
    if (video.status !== 'ready') throw new Refusal('video_processing');
    const signed = await signedVideoUrl(ctx, publicUrlOf(ctx, request), key);
    return { ...signed, bytes: video.bytes };
  });

  route(
    app,
    streamVideo,
    async ({ params: { key }, query, reply }) => {
      if (!(await isValidSignature(ctx, key, query))) {
        throw new Refusal('not_found');
      }
      return reply
        .header('cache-control', 'private, max-age=1800')
        .header('cross-origin-resource-policy', 'cross-origin')
        .sendFile(clipName(key));
    },
    { errorHandler: answerBadRange }
  );
}
