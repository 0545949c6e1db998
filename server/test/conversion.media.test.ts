import { expect, test } from 'vitest';

import { startTestServer } from './support/server';
import { corners, describeClip, makeClip, videosOn } from './support/videos';

const server = await startTestServer();
const videos = videosOn(server);
const studio = await server.newStudio();

const picture = (size: string) => `-f lavfi -i testsrc2=s=${size}:d=0.4:r=25`;
const SOUND = '-f lavfi -i sine=d=0.4';
const HEVC =
  '-c:v libx265 -preset ultrafast -x265-params log-level=0 -tag:v hvc1';

async function converted(bytes: Buffer, name: string) {
  const { key } = await videos.upload(studio.admin, bytes, name);
  const mp4 = await videos.watch(studio.member, key);
  const facts = await describeClip(mp4);
  expect(facts.video).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p' });
  expect(mp4.indexOf('moov')).toBeLessThan(mp4.indexOf('mdat'));
  return { mp4, ...facts };
}

test.each([
  ['full-hd.mp4', `${picture('1920x1080')} ${SOUND}`, [1280, 720], 'aac'],
  [
    'pcm.mov',
    `${picture('640x480')} ${SOUND} -c:a pcm_s16le`,
    [640, 480],
    'aac',
  ],
  ['vp9.webm', `${picture('320x180')} ${SOUND}`, [320, 180], 'aac'],
  [
    'no-length.webm',
    `${picture('320x180')} -c:v vp8 -live 1`,
    [320, 180],
    undefined,
  ],
  ['soundless.mp4', picture('1000x1000'), [720, 720], undefined],
  [
    'odd-size.avi',
    `${picture('320x180')} -vf scale=321:181,setsar=1 -c:v mjpeg`,
    [322, 182],
    undefined,
  ],
  [
    'wide-pixels.mp4',
    `${picture('720x576')} -aspect 16:9`,
    [1024, 576],
    undefined,
  ],
])('%s becomes H.264 of at most 720p', async (name, args, size, sound) => {
  const { video, audio } = await converted(await makeClip(name, args), name);
  expect([video.width, video.height]).toEqual(size);
  expect(audio?.codec_name).toBe(sound);
});

test('slow motion comes out at 30 frames a second', async () => {
  const clip = await makeClip('fast.mp4', '-f lavfi -i testsrc2=d=0.4:r=240');
  const { video } = await converted(clip, 'fast.mp4');
  expect(video.avg_frame_rate).toBe('30/1');
});

/** As an iPhone stores it: lying on its side, with a note to turn it. */
async function filmedUpright() {
  const redOnTheLeft =
    'color=blue:s=1920x1080:d=0.2,drawbox=w=960:c=red:t=fill';
  const clip = await makeClip(
    'upright.mov',
    `-f lavfi -i ${redOnTheLeft} ${SOUND} ${HEVC} -movflags use_metadata_tags ` +
      '-metadata com.apple.quicktime.location.ISO6709=+48.1372+011.5756/'
  );
  // ffmpeg's option for this changed with version 6; the track header did not.
  const matrix = clip.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
    clip.writeInt32BE(value, matrix + 4 * index)
  );
  return clip;
}

test.each(['IMG_0001.MOV', 'IMG_0001.mp4'])(
  "an iPhone's HEVC named %s plays upright, without its location",
  async (name) => {
    const clip = await filmedUpright();
    expect(clip.includes('48.1372')).toBe(true);

    const { mp4, video, format } = await converted(clip, name);
    expect([video.width, video.height]).toEqual([720, 1280]);
    expect(video.side_data_list).toBeUndefined();
    const reds = (await corners(mp4)).map(([red]) => red! > 128);
    expect(reds).toEqual([true, true, false, false]);
    expect(mp4.includes('48.1372')).toBe(false);
    expect(JSON.stringify(format.tags)).not.toContain('location');
  }
);

test.each(['arib-std-b67', 'smpte2084'])(
  '10-bit HDR (%s) keeps its colours on an ordinary screen',
  async (curve) => {
    const toHdr = `zscale=min=170m:pin=709:tin=709:m=2020_ncl:p=2020:t=${curve}:npl=203,format=yuv420p10le`;
    const clip = await makeClip(
      'hdr.mov',
      `-f lavfi -i color=0x906030:d=0.2 -vf ${toHdr} ${HEVC} ` +
        `-color_primaries bt2020 -color_trc ${curve} -colorspace bt2020nc`
    );
    const { mp4, video } = await converted(clip, 'hdr.mov');
    expect(video.color_transfer).toBe('bt709');
    const [shown] = await corners(mp4);
    [0x90, 0x60, 0x30].forEach((filmed, channel) =>
      expect(Math.abs(shown![channel]! - filmed)).toBeLessThan(16)
    );
  }
);
