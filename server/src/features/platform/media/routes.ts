import { defineRoute } from '../../../http/route.ts';
import { readUploadedFile } from './multipartUpload.ts';
import { mediaSchema, uploadSchema } from './schemas.ts';
import { uploadPhoto } from './uploads.ts';

export const mediaRoutes = [
  defineRoute({
    operationId: 'uploadPhoto',
    summary: 'Upload a photo of at most 15 MB and 64 megapixels',
    method: 'post',
    path: '/media',
    access: 'member',
    writeLimit: { name: 'uploads', maxCount: 300, windowSeconds: 60 * 60 },
    readMultipartBody: readUploadedFile,
    body: uploadSchema,
    response: { status: 201, schema: mediaSchema },
    handleRequest: (context, { body }) => uploadPhoto(context, body.file),
  }),
];
