export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const shadows = {
  card: '0px 2px 12px rgba(34, 34, 34, 0.06)',
  floating: '0px 4px 16px rgba(34, 34, 34, 0.14)',
  sheet: '0px -4px 24px rgba(34, 34, 34, 0.1)',
};

export const MIN_TOUCH_TARGET = 44;

// A weight is selected by font file, because Android ignores fontWeight for bundled fonts.
export const fonts = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semiBold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 52 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 28 },
  subtitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  labelSmall: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 18 },
};
