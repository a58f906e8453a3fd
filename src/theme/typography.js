// Android selects a font by file name, so no style sets fontWeight.
const fonts = {
  heading: 'Nunito-ExtraBold',
  regular: 'Andika',
  bold: 'Andika-Bold',
};

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.heading, fontSize: 23, lineHeight: 29 },
  heading: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 25 },
  label: { fontFamily: fonts.heading, fontSize: 15, lineHeight: 20 },
  word: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 46 },
  readingLarge: { fontFamily: fonts.regular, fontSize: 23, lineHeight: 35 },
  reading: { fontFamily: fonts.regular, fontSize: 19, lineHeight: 29 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
};

export const TABLET_SCALE = 1.25;

export const tabletTypography = Object.fromEntries(
  Object.entries(typography).map(([variant, style]) => [
    variant,
    {
      ...style,
      fontSize: Math.round(style.fontSize * TABLET_SCALE),
      lineHeight: Math.round(style.lineHeight * TABLET_SCALE),
    },
  ]),
);
