import { mdiMapMarkerQuestionOutline } from '@mdi/js';

function renderIcon(pathData: string): string {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${pathData}" /></svg>`;
}

/** Inline SVG from the app's icon set. A template inserts one with `<%~ it.icons.name %>`. */
export const ICONS = {
  notFound: renderIcon(mdiMapMarkerQuestionOutline),
};
