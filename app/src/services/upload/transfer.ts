import type { ImagePickerAsset } from 'expo-image-picker';

export interface Transfer {
  asset: ImagePickerAsset;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface Destination {
  url: string;
  field: string;
  authorization: string;
}

export interface Answer {
  status: number;
  body: string;
}
