/** The map provider's logo and legal link are at the bottom edge, and its terms forbid covering them. */
export const ATTRIBUTION_HEIGHT = 32;
