import * as mdi from '@mdi/js';

/** Inline SVG from the app's icon set. */
export function renderIcon(pathData: string): string {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${pathData}" /></svg>`;
}

/** A template inserts one with `<%~ it.icons.name %>`. */
export const ICONS = {
  address: renderIcon(mdi.mdiMapMarkerOutline),
  appStore: renderIcon(mdi.mdiApple),
  invitation: renderIcon(mdi.mdiAccountPlusOutline),
  call: renderIcon(mdi.mdiPhoneOutline),
  check: renderIcon(mdi.mdiCheck),
  directions: renderIcon(mdi.mdiDirections),
  error: renderIcon(mdi.mdiCloudAlertOutline),
  expand: renderIcon(mdi.mdiChevronDown),
  facebook: renderIcon(mdi.mdiFacebook),
  googlePlay: renderIcon(mdi.mdiGooglePlay),
  hours: renderIcon(mdi.mdiClockOutline),
  instagram: renderIcon(mdi.mdiInstagram),
  news: renderIcon(mdi.mdiNewspaperVariantOutline),
  notFound: renderIcon(mdi.mdiMapMarkerQuestionOutline),
  offer: renderIcon(mdi.mdiTicketPercent),
  print: renderIcon(mdi.mdiPrinterOutline),
  search: renderIcon(mdi.mdiMagnify),
  serviceArea: renderIcon(mdi.mdiMapMarkerRadiusOutline),
  share: renderIcon(mdi.mdiShareVariantOutline),
  specialHours: renderIcon(mdi.mdiCalendarStar),
  star: renderIcon(mdi.mdiStar),
  store: renderIcon(mdi.mdiStorefrontOutline),
  video: renderIcon(mdi.mdiPlay),
  website: renderIcon(mdi.mdiWeb),
  whatsapp: renderIcon(mdi.mdiWhatsapp),
};
