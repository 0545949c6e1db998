import { LIMITS } from '@gym/core/api/limits';
import { Refusal } from '@gym/core/api/refusals';
import { getVideo } from '@gym/core/media/api';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';

import { VideoField } from '../../components/media/VideoField';
import { answer } from '../support/fakeServer';
import { renderScreen } from '../support/render';

const STUDIO_ID = '11111111-1111-4111-8111-111111111111';
const KEY = '22222222-2222-4222-8222-222222222222';

const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 'multipart' },
  File: jest.fn((uri) => ({
    upload: (url, options) => mockUpload({ uri, url, ...options }),
  })),
}));
jest.mock('expo-image-picker', () => ({
  VideoExportPreset: {},
  launchImageLibraryAsync: jest.fn(),
}));

const ACCEPTED = { status: 200, body: JSON.stringify({ videoKey: KEY }) };
const changed = jest.fn();
const busy = jest.fn();

function Form() {
  const [key, setKey] = useState<string | null>(null);
  const onChange = (next) => (changed(next), setKey(next));
  return (
    <VideoField
      studioId={STUDIO_ID}
      value={key}
      onChange={onChange}
      onBusyChange={busy}
    />
  );
}

const press = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function pick(fileSize = 1000) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    assets: [{ uri: 'file:///clip.mov', fileSize }],
  } as never);
  await renderScreen(<Form />, { role: 'admin' });
  await press('Add a video');
}

function refuseVideo(code) {
  answer(getVideo, () => {
    throw new Refusal(code);
  });
}

beforeEach(() =>
  [mockUpload, changed, busy].forEach((mock) => mock.mockReset())
);

test('a picked file goes to the system uploader, and can be cancelled', async () => {
  let finish;
  mockUpload.mockReturnValue(new Promise((resolve) => (finish = resolve)));
  await pick();
  const [sent] = mockUpload.mock.lastCall;
  expect(sent).toMatchObject({
    uri: 'file:///clip.mov',
    url: expect.stringContaining(`/videos?studioId=${STUDIO_ID}`),
    uploadType: 'multipart',
    fieldName: 'file',
    headers: { authorization: expect.stringMatching(/^Bearer (?!null)/) },
  });
  act(() => sent.onProgress({ bytesSent: 420, totalBytes: 1000 }));
  expect(screen.getByText('Uploading: 42%')).toBeTruthy();
  expect(busy).toHaveBeenLastCalledWith(true);

  await press('Cancel upload');
  await act(async () => finish(ACCEPTED));
  expect(sent.signal.aborted).toBe(true);
  expect(busy).toHaveBeenLastCalledWith(false);
  expect(changed).not.toHaveBeenCalled();
});

test('a broken upload is retried, and a failed conversion is told', async () => {
  mockUpload.mockRejectedValueOnce(new Error()).mockResolvedValue(ACCEPTED);
  refuseVideo('video_processing');
  await pick();
  await press('Try again');
  expect(changed).toHaveBeenCalledWith(KEY);
  await screen.findByText('Preparing the video');

  refuseVideo('video_failed');
  await screen.findByText(/couldn’t be converted/, {}, { timeout: 10_000 });
  await press('Remove video');
  expect(changed).toHaveBeenLastCalledWith(null);
}, 20_000);

test('a file above the limit is refused without being sent', async () => {
  await pick(LIMITS.videoBytes + 1);
  expect(screen.getByText(/10 minutes and 500 MB at most/)).toBeTruthy();
  expect(mockUpload).not.toHaveBeenCalled();
});

test.each([
  [409, '{"code":"ffmpeg_missing"}', /install ffmpeg/],
  [400, '{"code":"invalid_input"}', /isn’t a video/],
  [413, '<html>From a proxy</html>', /too large/],
])('the answer %d %s is explained', async (status, body, text) => {
  mockUpload.mockResolvedValue({ status, body });
  await pick();
  expect(screen.getByText(text)).toBeTruthy();
});
