// Sends the generated client's requests: adds the session token, and turns every failure into an ApiError.
import { type AxiosRequestConfig, isAxiosError } from 'axios';

import { setServerReachable } from '../stores/connectivityStore';
import { expireSession, useSessionStore } from '../stores/sessionStore';
import { convertToApiError } from './apiError';
import { axiosInstance, getApiUrl } from './axiosInstance';
import { checkReachability } from './reachability';
import { fetchWithRevalidation } from './revalidation';

/** `options` overrides the generated `config`, for example with `signal` or `timeout`. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> {
  const { token } = useSessionStore.getState();
  const authorization = token ? { Authorization: `Bearer ${token}` } : {};
  const request = {
    baseURL: getApiUrl(),
    ...config,
    ...options,
    headers: { ...authorization, ...config.headers, ...options?.headers },
  };
  try {
    const body =
      request.method === 'GET'
        ? await fetchWithRevalidation<Body>(request)
        : (await axiosInstance.request<Body>(request)).data;
    setServerReachable(true);
    return body;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const apiError = convertToApiError(error);
    if (apiError.code === 'no_response') void checkReachability();
    if (apiError.code === 'unauthenticated' && token) expireSession(token);
    throw apiError;
  }
}
