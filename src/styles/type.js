// Each weight is a family of its own, named after its file. Android loses a bundled font that is also given a fontWeight.
export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  sign: 'RobotoCondensed-Bold'
}

export const typeScale = {
  figure: { fontFamily: fonts.sign, fontSize: 56, lineHeight: 62, fontVariant: ['tabular-nums'] },
  display: { fontFamily: fonts.sign, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: fonts.sign, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.sign, fontSize: 21, lineHeight: 26 },
  strong: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 }
}

// Text follows the phone's font setting up to twice the body size. Past that, single words no longer fit a small phone.
export const LARGEST_SCALED_FONT = 34
