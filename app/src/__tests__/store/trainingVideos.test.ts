import { Refusal } from '@gym/core/api/refusals';
import { getVideo } from '@gym/core/media/api';
import type { Path } from '@gym/core/paths/schemas';
import { videoKeysOf } from '@gym/core/sync/videos';
import { renderHook, waitFor } from '@testing-library/react-native';

import { useConnection } from '../../services/api/connection';
import { useVideoUri } from '../../services/videos/useVideoUri';
import { syncNow } from '../../store/trainingSync';
import {
  downloadPath,
  freePath,
  keepVideosAhead,
  useKeptVideos,
} from '../../store/trainingVideos';
import { newId } from '../../utils/newId';
import { beSignedIn, STUDIO, USER } from '../support/account';
import { answer } from '../support/fakeServer';
import {
  pathOf,
  play,
  resetPhone,
  stageCalled,
  standInForStudio,
} from '../support/studioStandIn';

const mockFiles = new Set<string>();
const mockDownload = jest.fn();

jest.mock('expo-file-system', () => {
  const uriOf = (parts: (string | { uri: string })[]) =>
    parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  class File {
    static async downloadFileAsync(url: string, { uri }: File) {
      mockFiles.add(uri);
      await mockDownload(url);
    }
    uri: string;
    name: string;
    size = 1000;
    exists: boolean;
    constructor(...parts: string[]) {
      this.uri = uriOf(parts);
      this.name = this.uri.split('/').at(-1)!;
      this.exists = mockFiles.has(this.uri);
    }
    delete = () => mockFiles.delete(this.uri);
    rename(name: string) {
      this.delete();
      mockFiles.add(this.uri.replace(this.name, name));
    }
  }
  class Directory extends File {
    exists = true;
    create = () => {};
    list = () => [...mockFiles].map((uri) => new File(uri));
  }
  return { File, Directory, Paths: { cache: 'file:///cache' } };
});

const OWNER = { userId: USER.id, studioId: STUDIO.id };
const kept = () => Object.keys(useKeptVideos.getState().sizes);
const settle = () => new Promise((resolve) => setTimeout(resolve, 20));

let path: Path;
let keys: string[];
let stop: (() => void) | undefined;

beforeEach(async () => {
  await resetPhone();
  mockFiles.clear();
  mockDownload.mockReset();
  useConnection.setState({ unmetered: false });
  path = pathOf(['A', 'B', 'C', 'D', 'E'].map((title) => stageCalled(title)));
  for (const stage of path.stages) stage.exercises[0]!.videoKey = newId();
  keys = videoKeysOf(path.stages);
  standInForStudio([path]);
  answer(getVideo, ({ path: asked }) => {
    if (asked.endsWith(keys[4]!)) throw new Refusal('video_failed');
    const expiresAt = new Date().toISOString();
    return { url: `https://gym.test${asked}/stream`, expiresAt, bytes: 1000 };
  });
  await beSignedIn();
  await syncNow();
  stop = keepVideosAhead(OWNER);
  await settle();
});

afterEach(() => stop?.());

test('the next stages download by themselves, but only on Wi-Fi', async () => {
  expect(mockDownload).not.toHaveBeenCalled();

  useConnection.setState({ unmetered: true });
  await waitFor(() => expect(kept()).toEqual(keys.slice(0, 3)));
  await play(path, 0);
  await waitFor(() => expect(kept()).toEqual(keys.slice(0, 4)));
  expect(mockDownload).toHaveBeenCalledTimes(4);
});

test('a download that breaks off is not played, and a video that failed is left out', async () => {
  mockDownload.mockResolvedValueOnce(null).mockRejectedValueOnce(new Error());
  await expect(downloadPath(OWNER, path)).rejects.toThrow();

  const uriOf = (key?: string) => renderHook(() => useVideoUri(key)).result;
  const [whole, broken] = [uriOf(keys[0]), uriOf(keys[1])];
  await waitFor(() => expect(whole.current).toMatch(/^file:.*\.mp4$/));
  await waitFor(() => expect(broken.current).toMatch(/^https:/));

  await downloadPath(OWNER, path);
  expect(kept()).toEqual(keys.slice(0, 4));
  expect(useKeptVideos.getState().unavailable).toEqual([keys[4]]);
});

test('space that was freed stays free on Wi-Fi', async () => {
  await downloadPath(OWNER, path);
  await freePath(OWNER, path);
  useConnection.setState({ unmetered: true });
  await settle();
  expect([...mockFiles]).toEqual([]);
});
