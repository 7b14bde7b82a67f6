import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Inline SVG from the app's icon set. The package with all icons in one module would take 20 MB of memory. */
export function renderIcon(iconName: string): string {
  const svg = readFileSync(resolveModule(`@mdi/svg/svg/${iconName}.svg`), 'utf8');
  return svg.replace(/<svg [^>]*>/, '<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">');
}

/** A template inserts one with `<%~ it.icons.name %>`. */
export const ICONS = {
  address: renderIcon('map-marker-outline'),
  appStore: renderIcon('apple'),
  invitation: renderIcon('account-plus-outline'),
  call: renderIcon('phone-outline'),
  check: renderIcon('check'),
  directions: renderIcon('directions'),
  error: renderIcon('cloud-alert-outline'),
  expand: renderIcon('chevron-down'),
  facebook: renderIcon('facebook'),
  googlePlay: renderIcon('google-play'),
  hours: renderIcon('clock-outline'),
  instagram: renderIcon('instagram'),
  news: renderIcon('newspaper-variant-outline'),
  notFound: renderIcon('map-marker-question-outline'),
  offer: renderIcon('ticket-percent'),
  print: renderIcon('printer-outline'),
  search: renderIcon('magnify'),
  serviceArea: renderIcon('map-marker-radius-outline'),
  share: renderIcon('share-variant-outline'),
  specialHours: renderIcon('calendar-star'),
  star: renderIcon('star'),
  store: renderIcon('storefront-outline'),
  video: renderIcon('play'),
  website: renderIcon('web'),
  whatsapp: renderIcon('whatsapp'),
};
