// Revalidates reads with their ETag, so that a poll or a refetch of unchanged data downloads no body. The
// phone's HTTP cache cannot: it outlives sign-out, so the server marks personal responses `no-store`.
import { type AxiosRequestConfig, HttpStatusCode, isAxiosError } from 'axios';

import { axiosInstance } from './axiosInstance';

export const MAX_RESPONSE_COUNT = 50;

// By URL, least recently used first.
const savedResponses = new Map<string, { etag: string; body: unknown }>();

function saveResponse(url: string, etag: string, body: unknown): void {
  savedResponses.delete(url);
  savedResponses.set(url, { etag, body });
  const [oldestUrl = url] = savedResponses.keys();
  if (savedResponses.size > MAX_RESPONSE_COUNT) savedResponses.delete(oldestUrl);
}

/** Sends a GET request, and resolves to the response's body or, after a 304, to the saved one. */
export async function fetchWithRevalidation<Body>(config: AxiosRequestConfig): Promise<Body> {
  const url = axiosInstance.getUri(config);
  const saved = savedResponses.get(url);
  try {
    const { data, headers } = await axiosInstance.request<Body>({
      ...config,
      headers: { ...config.headers, ...(saved && { 'If-None-Match': saved.etag }) },
    });
    if (typeof headers.etag === 'string') saveResponse(url, headers.etag, data);
    return data;
  } catch (error) {
    if (!saved || !isAxiosError(error) || error.response?.status !== HttpStatusCode.NotModified) throw error;
    saveResponse(url, saved.etag, saved.body);
    return saved.body as Body;
  }
}

export function clearSavedResponses(): void {
  savedResponses.clear();
}
