import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import { ApiError, UnreachableError } from './errors';
import { isErrorBody, type ResponseCheck } from './responseBodies';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  getToken?: () => string;
  /** Cancels the requests in progress and all later ones. */
  signal?: AbortSignal;
  /** Receives the `Date` header of each successful response. */
  onServerTime?: (serverTime: Date) => void;
}

/** @throws ApiError or UnreachableError */
export type SendRequest = <Body>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  isExpectedResponse: ResponseCheck,
  config?: Pick<AxiosRequestConfig, 'data' | 'params' | 'timeout'> & { headers?: Record<string, string> },
) => Promise<Body>;

export function createHttpClient(options: HttpClientOptions): SendRequest {
  const { apiUrl, httpAdapter, getToken, signal, onServerTime } = options;
  const client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
    signal,
  });

  return async <Body>(...[method, url, isExpectedResponse, config]: Parameters<SendRequest>) => {
    const headers = { ...config?.headers, ...(getToken && { Authorization: `Bearer ${getToken()}` }) };
    const response = await client
      .request<unknown>({ ...config, method, url, headers })
      .catch((error: Error) => {
        // The axios error is not kept as the cause, because it holds the token and the request body.
        throw new UnreachableError(`${method} ${url} failed: ${error.message}`);
      });

    const { status, data } = response;
    if (status >= 200 && status < 300 && isExpectedResponse(data, status)) {
      if (response.headers.date) onServerTime?.(new Date(String(response.headers.date)));
      return data as Body;
    }
    if (status >= 400 && isErrorBody(data)) throw new ApiError(status, data);
    throw new UnreachableError(`${method} ${url} returned status ${status} with an unexpected body`);
  };
}
