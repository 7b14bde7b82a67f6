import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';

import { ApiError } from './apiError';
import type { Schemas } from './apiTypes';

const TIMEOUT_MS = 15_000;

export interface TransportOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server rejects the token that is still the current one. */
  onTokenRejected: () => void;
  onEmailUnverified: () => void;
}

type SendRequest = <Result>(request: AxiosRequestConfig) => Promise<Result>;

function toApiError(error: unknown, hasTimedOut: boolean): ApiError {
  if (hasTimedOut) {
    return new ApiError('timeout', `The request made no progress for ${TIMEOUT_MS} ms`);
  }
  if (!isAxiosError<Partial<Schemas['Problem']> | undefined>(error) || !error.response) {
    return new ApiError('network_failure', `The request received no response: ${String(error)}`);
  }

  // A response that is not a problem document comes from a proxy in front of the server.
  const { status, data: problem } = error.response;
  return new ApiError(
    problem?.code ?? 'service_unavailable',
    problem?.detail ?? `HTTP status ${status}`,
    problem?.errors,
  );
}

/** Returns the function that sends a request with the bearer token, and rejects with an ApiError only. */
export function createHttpTransport({
  baseUrl,
  getToken,
  onTokenRejected,
  onEmailUnverified,
}: TransportOptions): SendRequest {
  const axiosClient = axios.create({ baseURL: baseUrl });

  return async function sendRequest<Result>(request: AxiosRequestConfig): Promise<Result> {
    const token = getToken();

    // axios's own timeout is unsuitable: on Android it includes upload time and is reported as a network error.
    const abortController = new AbortController();
    const abortRequest = (): void => abortController.abort();
    let timeoutId = setTimeout(abortRequest, TIMEOUT_MS);
    request.signal?.addEventListener?.('abort', abortRequest);

    try {
      const response = await axiosClient.request<Result>({
        ...request,
        headers: { ...request.headers, Authorization: token ? `Bearer ${token}` : undefined },
        signal: abortController.signal,
        onUploadProgress: progressEvent => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(abortRequest, TIMEOUT_MS);
          request.onUploadProgress?.(progressEvent);
        },
      });
      return response.data;
    } catch (error) {
      const apiError = toApiError(error, abortController.signal.aborted && !request.signal?.aborted);
      if (apiError.code === 'unauthenticated' && token !== null && token === getToken()) {
        onTokenRejected();
      }
      if (apiError.code === 'email_unverified') {
        onEmailUnverified();
      }
      throw apiError;
    } finally {
      clearTimeout(timeoutId);
    }
  };
}
