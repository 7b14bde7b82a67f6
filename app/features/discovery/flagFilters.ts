/** The boolean search filters, in display order. */
export const FLAG_FILTERS = [
  { name: 'hasOffer', icon: 'tag-outline' },
  { name: 'openNow', icon: 'clock-outline' },
] as const;
