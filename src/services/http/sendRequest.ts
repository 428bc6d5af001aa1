import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { SECOND_MS } from '@/domain/time/duration';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The largest expected response, the satellite elements, is under 100 KB. */
const MAX_RESPONSE_BYTES = 1024 * 1024;

type RequestOptions = Pick<
  AxiosRequestConfig<unknown>,
  'baseURL' | 'url' | 'method' | 'params' | 'headers' | 'data' | 'validateStatus'
>;

/**
 * Resolves with the response, its body as text. Rejects with an `AxiosError` on an error status, a
 * network failure, a timeout, an oversized body, or when `signal` aborts.
 *
 * Both limits are enforced here, because the options of axios do not hold on every platform: on
 * iOS `timeout` restarts with each received packet, and XHR ignores `maxContentLength`.
 */
export async function sendRequest(
  request: RequestOptions,
  signal?: AbortSignal,
): Promise<AxiosResponse<string>> {
  const controller = new AbortController();
  let limitError: AxiosError | undefined;

  const abortRequest = () => controller.abort();
  const failRequest = (message: string, code: string) => {
    limitError = new AxiosError(`${request.url} ${message}`, code);
    abortRequest();
  };
  const checkBodySize = (byteCount: number) => {
    if (byteCount <= MAX_RESPONSE_BYTES) return;
    failRequest(`returned more than ${MAX_RESPONSE_BYTES} bytes`, AxiosError.ERR_BAD_RESPONSE);
  };

  const timeoutId = setTimeout(
    () => failRequest(`timed out after ${REQUEST_TIMEOUT_MS} ms`, AxiosError.ETIMEDOUT),
    REQUEST_TIMEOUT_MS,
  );
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  try {
    return await axios.request<string>({
      ...request,
      responseType: 'text',
      signal: controller.signal,
      onDownloadProgress: (progress) => checkBodySize(progress.loaded),
    });
  } catch (error) {
    throw limitError ?? error;
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortRequest);
  }
}
