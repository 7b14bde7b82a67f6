import { runChildProcess } from '../../../../childProcess.ts';
import { ApiError } from '../../../../http/apiError.ts';
import type { HeaderAliases } from './columnMapping.ts';
import type { FileContent } from './fileContent.ts';

export interface ReadRequest {
  file: Buffer;
  /** Identifies the header row of a table. */
  headerAliases?: HeaderAliases;
  /** Detected when it is absent. */
  encoding?: string | null;
}

type ReaderReply = { content: FileContent } | { error: Pick<ApiError, 'code' | 'message' | 'rowNumber'> };

/** `entryPath` is the path, without its extension, of a module that calls serveReadRequest. */
export async function readInChildProcess(entryPath: string, request: ReadRequest): Promise<FileContent> {
  const reply = (await runChildProcess(entryPath, request)) as ReaderReply;
  if ('error' in reply) {
    throw new ApiError(reply.error.code, reply.error.message, { rowNumber: reply.error.rowNumber });
  }
  return reply.content;
}

export function serveReadRequest(parseFile: (request: ReadRequest) => Promise<FileContent> | FileContent): void {
  process.once('message', async request => {
    try {
      process.send?.({ content: await parseFile(request as ReadRequest) });
    } catch (error) {
      const { code, message, rowNumber } =
        error instanceof ApiError ? error : new ApiError('file_unreadable', `Failed to parse file: ${String(error)}`);
      process.send?.({ error: { code, message, rowNumber } });
    }
  });
}
