import { View } from 'react-native'

import { FacePreview } from './FacePreview'

export function FaceCamera ({ isActive, facing, torch, onReading, onError, style }) {
  return (
    <View style={style}>
      {isActive && <FacePreview key={facing} facing={facing} torch={torch} onReading={onReading} onError={onError} />}
    </View>
  )
}
