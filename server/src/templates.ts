import path from 'node:path';

import { Eta } from 'eta';

const eta = new Eta({ views: path.join(import.meta.dirname, '../templates'), cache: true });

/** Renders `templates/<templateName>.eta`. Its `<%= %>` tags escape HTML. */
export function renderTemplate(templateName: string, variables: object): string {
  return eta.render(templateName, variables);
}
