import { AditText } from './AditText'

// About one line of a small phone.
const LONGEST_AT_FULL_SIZE = 22
const FULL_SIZE = { variant: 'title' }
const SMALLER = { variant: 'heading', maxFontSizeMultiplier: 1.2 }

/** A title that may be someone's name. A long one is set smaller and never cut short, as two may differ at the end. */
export function AditTitle ({ children, ...props }) {
  const size = children.length > LONGEST_AT_FULL_SIZE ? SMALLER : FULL_SIZE
  return <AditText {...size} {...props}>{children}</AditText>
}
