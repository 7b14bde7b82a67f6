/** The fields of a store that hold a web address. */
export const LINK_FIELDS = [
  { name: 'instagram', icon: 'instagram', example: '@name' },
  { name: 'facebook', icon: 'facebook', example: 'fb.com/name' },
  { name: 'website', icon: 'web', example: 'example.com' },
] as const;
