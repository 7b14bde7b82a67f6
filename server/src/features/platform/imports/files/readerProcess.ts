// A file is parsed in a child process, which blocks no request and can exhaust only its own memory.
import { fork } from 'node:child_process';
import path from 'node:path';

import pLimit from 'p-limit';

import { ApiError } from '../../../../http/apiError.ts';
import type { HeaderAliases } from './columnMapping.ts';
import type { FileContent } from './fileContent.ts';

const MAX_HEAP_MB = 384;
const TIMEOUT_MS = 60_000;
/** `.ts` in the sources, and `.js` in the build. */
const MODULE_EXTENSION = path.extname(import.meta.filename);

const runInSlot = pLimit(2);

export interface ReadRequest {
  file: Buffer;
  /** Identifies the header row of a table. */
  headerAliases?: HeaderAliases;
  /** Detected when it is absent. */
  encoding?: string | null;
}

type ReaderReply = { content: FileContent } | { error: Pick<ApiError, 'code' | 'message' | 'rowNumber'> };

function requestReply(entryPath: string, request: ReadRequest): Promise<ReaderReply> {
  return new Promise((resolve, reject) => {
    const child = fork(entryPath + MODULE_EXTENSION, {
      execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MB}`],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: TIMEOUT_MS,
    });
    child.once('message', reply => resolve(reply as ReaderReply));
    child.on('error', reject);
    child.once('close', (exitCode, signal) =>
      reject(
        signal
          ? new ApiError('file_too_large', `Reading file took over ${MAX_HEAP_MB} MB or ${TIMEOUT_MS} ms`)
          : new Error(`The reader process ${entryPath} exited with code ${exitCode}`),
      ),
    );
    child.send(request);
  });
}

/** `entryPath` is the path, without its extension, of a module that calls serveReadRequest. */
export async function readInChildProcess(entryPath: string, request: ReadRequest): Promise<FileContent> {
  const reply = await runInSlot(() => requestReply(entryPath, request));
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
