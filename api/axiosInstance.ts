// The axios instance behind every request, and the server's address.
import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

export const axiosInstance = create({ timeout: REQUEST_TIMEOUT_MS });

let serverUrl = '';

/** `url` is the server's origin, without the API's base path. */
export function setServerUrl(url: string): void {
  serverUrl = url.replace(/\/$/, '');
}

export function getServerUrl(): string {
  return serverUrl;
}

export function getApiUrl(): string {
  return `${serverUrl}/v1`;
}
