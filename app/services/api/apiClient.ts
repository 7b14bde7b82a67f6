import { noop } from '@tanstack/react-query';
import axios from 'axios';
import { createContext } from 'react';

import type { PickedFile } from '../device/filePicker/filePicker';
import { useRequiredContext } from '../useRequiredContext';
import { ignoreErrorCode } from './apiError';
import type { ApiInput, ApiPath, ApiResult, HttpMethod, Schemas } from './apiTypes';
import { checkHealth } from './connectivity';
import { createHttpTransport, type SessionCallbacks } from './httpTransport';
import { replaceUnknownValues } from './unknownValues';

type ApiMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  pathTemplate: Path,
  input: ApiInput<Method, Path>,
  signal?: AbortSignal,
) => Promise<ApiResult<Method, Path>>;

interface UploadOptions {
  timeoutMs?: number;
  /** The text parts of the multipart body. */
  fields?: Record<string, string>;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Typed by the OpenAPI file: `api.patch('/stores/{id}', { path: { id }, body })`. */
export type ApiClient = { [Method in Exclude<HttpMethod, 'delete'>]: ApiMethod<Method> } & {
  /** Also resolves if the entity is already gone, as after a lost response or a deletion on another device. */
  delete: <Path extends ApiPath<'delete'>>(pathTemplate: Path, input: ApiInput<'delete', Path>) => Promise<void>;
  /** Revokes a token that need not be the current one. Also resolves if it is already invalid. */
  revokeToken: (token: string) => Promise<void>;
  uploadPhoto: (image: PickedFile, options: UploadOptions) => Promise<Schemas['Media']>;
  uploadItemFile: (storeId: string, file: PickedFile, options: UploadOptions) => Promise<Schemas['ItemImport']>;
  downloadItemExport: (storeId: string, language: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves to whether the server answers, and updates the online flag. */
  checkConnection: () => Promise<boolean>;
};

interface RequestInput {
  path?: Record<string, string>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
}

export function createApiClient({ baseUrl, ...sessionCallbacks }: SessionCallbacks & { baseUrl: string }): ApiClient {
  const axiosClient = axios.create({ baseURL: baseUrl });
  const sendRequest = createHttpTransport(axiosClient, sessionCallbacks);

  function createApiMethod<Method extends HttpMethod>(method: Method): ApiMethod<Method> {
    return async (pathTemplate, input, signal) => {
      const { path = {}, query, header, body } = input as RequestInput;
      const url = pathTemplate.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
        encodeURIComponent(String(path[name])),
      );
      const request = { method, url, params: query, headers: header, data: body, signal };
      return replaceUnknownValues(`${method} ${pathTemplate}`, await sendRequest(request));
    };
  }

  async function deleteEntity<Path extends ApiPath<'delete'>>(
    pathTemplate: Path,
    input: ApiInput<'delete', Path>,
  ): Promise<void> {
    await ignoreErrorCode(createApiMethod('delete')(pathTemplate, input), 'not_found');
  }

  async function revokeToken(token: string): Promise<void> {
    const sendWithToken = createHttpTransport(axiosClient, {
      ...sessionCallbacks,
      getToken: () => token,
      onTokenRejected: noop,
    });
    await ignoreErrorCode(sendWithToken({ method: 'post', url: '/auth/logout' }), 'unauthenticated');
  }

  function uploadFile<Result>(
    url: string,
    file: PickedFile,
    { fields = {}, onProgress, signal, timeoutMs }: UploadOptions,
  ): Promise<Result> {
    const formData = new FormData();
    Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
    formData.append('file', file);
    return sendRequest({
      method: 'post',
      url,
      data: formData,
      timeoutMs,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
  }

  async function downloadItemExport(storeId: string, language: string): Promise<Uint8Array<ArrayBuffer>> {
    const url = `/stores/${storeId}/item-export`;
    return new Uint8Array(
      await sendRequest<ArrayBuffer>({ method: 'get', url, params: { language }, responseType: 'arraybuffer' }),
    );
  }

  return {
    get: createApiMethod('get'),
    post: createApiMethod('post'),
    put: createApiMethod('put'),
    patch: createApiMethod('patch'),
    delete: deleteEntity,
    revokeToken,
    uploadPhoto: (image, options) => uploadFile('/media', image, options),
    uploadItemFile: (storeId, file, options) => uploadFile(`/stores/${storeId}/item-imports`, file, options),
    downloadItemExport,
    checkConnection: () => checkHealth(axiosClient),
  };
}

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext');
}
