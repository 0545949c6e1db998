import { SERVER_ADDRESS } from '../../config/server';

/** An absolute URL stays as it is. */
export function serverUrl(path: string): string {
  return new URL(path, SERVER_ADDRESS).href;
}

export function socketUrl(path: string): string {
  return serverUrl(path).replace(/^http/, 'ws');
}
