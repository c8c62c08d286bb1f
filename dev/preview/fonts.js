import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url'

const textFonts = import.meta.glob('../../assets/fonts/*.ttf', { eager: true, query: '?url', import: 'default' })

const familyOf = (file) => file.match(/([^/]+)\.ttf$/)[1]

/** On a phone the fonts are there before the first screen, each under its file's name. */
export function loadFonts () {
  const files = Object.entries({ ...textFonts, 'MaterialDesignIcons.ttf': iconFont })
  return Promise.all(files.map(async ([file, url]) => {
    document.fonts.add(await new FontFace(familyOf(file), `url("${url}")`).load())
  }))
}
