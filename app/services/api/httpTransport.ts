import { onlineManager } from '@tanstack/react-query';
import { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';

import { ApiError, DuplicateStoreError, isConnectionError, UnsentWriteError } from './apiError';
import type { Schemas } from './apiTypes';
import { checkHealth } from './connectivity';

const TIMEOUT_MS = 15_000;

/** While offline, a write waits this long for the health check, in case the connection has just returned. */
const OFFLINE_WRITE_CHECK_TIMEOUT_MS = 1_000;

export interface SessionCallbacks {
  getToken: () => string | null;
  /** Called when the server rejects the token that is still the current one. */
  onTokenRejected: () => void;
  onEmailUnverified: () => void;
}

interface HttpRequest extends AxiosRequestConfig {
  /** The longest time without progress. */
  timeoutMs?: number;
}

type SendRequest = <Result>(request: HttpRequest) => Promise<Result>;

function toApiError(error: unknown, hasTimedOut: boolean): ApiError {
  if (hasTimedOut) {
    return new ApiError('timeout', 'The request made no progress within timeoutMs');
  }
  if (!isAxiosError<Partial<Schemas['Problem']> | undefined>(error) || !error.response) {
    return new ApiError('network_failure', `The request received no response: ${String(error)}`);
  }

  const { status, data: problem } = error.response;
  if (problem?.duplicateStoreId) {
    return new DuplicateStoreError(problem.duplicateStoreId);
  }
  // A response that is not a problem document comes from a proxy in front of the server.
  return new ApiError(
    problem?.code ?? 'service_unavailable',
    problem?.detail ?? `HTTP status ${status}`,
    problem?.errors,
    problem?.retryAfterSeconds,
  );
}

function isOfflineWrite({ method }: AxiosRequestConfig): boolean {
  return method !== 'get' && !onlineManager.isOnline();
}

/** Returns the function that sends a request with the bearer token, and rejects with an ApiError only. */
export function createHttpTransport(
  axiosClient: AxiosInstance,
  { getToken, onTokenRejected, onEmailUnverified }: SessionCallbacks,
): SendRequest {
  return async function sendRequest<Result>({ timeoutMs = TIMEOUT_MS, ...request }: HttpRequest): Promise<Result> {
    const token = getToken();
    if (isOfflineWrite(request) && !(await checkHealth(axiosClient, OFFLINE_WRITE_CHECK_TIMEOUT_MS))) {
      throw new UnsentWriteError();
    }

    // axios's own timeout is unsuitable: on Android it includes upload time and is reported as a network error.
    const abortController = new AbortController();
    const abortRequest = (): void => abortController.abort();
    let timeoutId = setTimeout(abortRequest, timeoutMs);
    request.signal?.addEventListener?.('abort', abortRequest);

    try {
      const response = await axiosClient.request<Result>({
        ...request,
        headers: { ...request.headers, Authorization: token ? `Bearer ${token}` : undefined },
        // An array repeats its name, as in attribute=a&attribute=b. The default would append brackets.
        paramsSerializer: { indexes: null },
        signal: abortController.signal,
        onUploadProgress: progressEvent => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(abortRequest, timeoutMs);
          request.onUploadProgress?.(progressEvent);
        },
      });
      return response.data;
    } catch (error) {
      if (request.signal?.aborted) {
        throw new ApiError('network_failure', 'The caller aborted the request');
      }

      const apiError = toApiError(error, abortController.signal.aborted);
      if (isConnectionError(apiError) || apiError.code === 'service_unavailable') {
        checkHealth(axiosClient);
      }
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
