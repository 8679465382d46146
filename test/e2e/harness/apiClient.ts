// Calls the server's API from a test. A response with an error status throws.
import { create, isAxiosError, type Method } from 'axios';

export function createApiClient(baseURL: string, token?: string) {
  const client = create({
    baseURL,
    proxy: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  function createSender(method: Method) {
    /** A Buffer is sent as bytes, and any other `data` as JSON. */
    return async <Body = void>(url: string, data?: object): Promise<Body> => {
      const headers = Buffer.isBuffer(data) ? { 'Content-Type': 'application/octet-stream' } : {};
      try {
        return (await client.request<Body>({ method, url, data, headers })).data;
      } catch (error) {
        if (!isAxiosError(error) || !error.response) throw error;
        throw new Error(
          `${method} ${url} returned ${error.response.status}: ${JSON.stringify(error.response.data)}`,
        );
      }
    };
  }

  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
