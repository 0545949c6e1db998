import { Refusal } from '@gym/core/api/refusals';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { useEffect, useRef, useState } from 'react';

import { isRefusal } from '../../services/api/errors';
import { sendVideo } from '../../services/upload/sendVideo';

type Upload =
  | { step: 'idle' }
  | { step: 'sending'; fraction: number }
  | { step: 'failed'; error: unknown; retry?: () => void };

const IDLE: Upload = { step: 'idle' };

export function useVideoUpload(
  studioId: string,
  onUploaded: (videoKey: string) => void
): { upload: Upload; choose: () => void; cancel: () => void } {
  const [upload, setUpload] = useState<Upload>(IDLE);
  const running = useRef<AbortController>(undefined);
  // The form has usually changed by the time an upload ends.
  const report = useRef(onUploaded);
  useEffect(() => {
    report.current = onUploaded;
  });
  useEffect(() => () => running.current?.abort(), []);

  async function send(asset: ImagePickerAsset): Promise<void> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) setUpload({ step: 'sending', fraction });
    };
    onProgress(0);
    try {
      const videoKey = await sendVideo(studioId, { asset, signal, onProgress });
      if (signal.aborted) return;
      report.current(videoKey);
      setUpload(IDLE);
    } catch (error) {
      if (signal.aborted) return;
      const hopeless =
        isRefusal(error, 'invalid_input') || isRefusal(error, 'too_large');
      setUpload({
        step: 'failed',
        error,
        retry: hopeless ? undefined : () => void send(asset),
      });
    }
  }

  return {
    upload,
    choose() {
      launchImageLibraryAsync({
        mediaTypes: 'videos',
        // An iPhone then sends less, and asks for no access to all photos.
        videoExportPreset: VideoExportPreset.H264_1280x720,
      }).then(
        ({ assets }) => assets?.[0] && send(assets[0]),
        // The picker rejects a file that it cannot read as a video.
        () => setUpload({ step: 'failed', error: new Refusal('invalid_input') })
      );
    },
    cancel() {
      running.current?.abort();
      setUpload(IDLE);
    },
  };
}
