import { View } from 'react-native'

import { CodePreview } from './CodePreview'

export function CodeScanner ({ isActive, onCode, onError, style }) {
  return <View style={style}>{isActive && <CodePreview onCode={onCode} onError={onError} />}</View>
}
