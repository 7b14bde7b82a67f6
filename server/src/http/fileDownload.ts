import type { Request, Response } from 'express';

import { sendChunks } from './jsonStream.ts';

/** The result of a route whose `response` has a `mediaType`. */
export class FileDownload {
  readonly fileName: string;
  readonly content: Buffer | AsyncIterable<string>;

  constructor(fileName: string, content: Buffer | AsyncIterable<string>) {
    this.fileName = fileName;
    this.content = content;
  }
}

/** The extension of `fileName` gives the Content-Type. */
export function sendFileDownload(
  request: Request,
  response: Response,
  { fileName, content }: FileDownload,
): Promise<void> {
  return sendChunks(request, response.attachment(fileName), content);
}
