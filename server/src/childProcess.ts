// A file is parsed, decoded or built in a child process, which blocks no request and can exhaust only its own memory.
import { fork } from 'node:child_process';
import path from 'node:path';

import pLimit from 'p-limit';

import { ApiError } from './http/apiError.ts';
import type { ErrorCode } from './http/errorCodes.ts';

const MAX_HEAP_MB = 384;
const TIMEOUT_MS = 60_000;
/** `.ts` in the sources, and `.js` in the build. */
const MODULE_EXTENSION = path.extname(import.meta.filename);

const runInSlot = pLimit(2);

function requestReply(entryPath: string, request: object, tooLargeCode: ErrorCode): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const child = fork(entryPath + MODULE_EXTENSION, {
      execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MB}`],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: TIMEOUT_MS,
    });
    child.once('message', resolve);
    child.on('error', reject);
    child.once('close', (exitCode, signal) =>
      reject(
        signal
          ? new ApiError(tooLargeCode, `Processing file took over ${MAX_HEAP_MB} MB or ${TIMEOUT_MS} ms`)
          : new Error(`The child process ${entryPath} exited with code ${exitCode}`),
      ),
    );
    child.send(request);
  });
}

/** `entryPath` is the path, without its extension, of a module that replies to one message. */
export function runChildProcess(
  entryPath: string,
  request: object,
  tooLargeCode: ErrorCode = 'file_too_large',
): Promise<unknown> {
  return runInSlot(() => requestReply(entryPath, request, tooLargeCode));
}
