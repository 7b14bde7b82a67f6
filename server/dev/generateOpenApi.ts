import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createOpenApiDocument } from '../src/http/openApi.ts';
import { routes } from '../src/routeList.ts';

await writeFile(
  path.join(import.meta.dirname, '../openapi.json'),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
