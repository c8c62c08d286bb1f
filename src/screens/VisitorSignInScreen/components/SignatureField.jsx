import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, CORNER, SPACE } from '../../../styles'
import { AditButton, AditField, AditText } from '../../../ui'
import { useDevice } from '../../hooks/useDevice'

/** Dark ink on a light pad, because the stored signature has no background and is read on paper too. */
export function SignatureField ({ error, onChange, onDrawingChange }) {
  const { t } = useTranslation()
  const { SignaturePad } = useDevice()
  const [clearCount, setClearCount] = useState(0)
  const [minHeight, setMinHeight] = useState(0)

  function clear () {
    setClearCount(clearCount + 1)
    onChange(null)
    onDrawingChange(false)
  }

  // The field never shrinks. If it did when the first stroke ends an error, the pad would slide under the pen.
  return (
    <View
      style={[styles.field, { minHeight }]}
      onLayout={(event) => setMinHeight(Math.floor(event.nativeEvent.layout.height))}
    >
      <AditField label={t('visitors.signature')} error={error}>
        <View style={[styles.paper, error && styles.wrong]}>
          <SignaturePad
            key={clearCount}
            penColor={colors.ground}
            backgroundColor={colors.text}
            style={styles.pad}
            onChange={onChange}
            onDrawingChange={onDrawingChange}
          />
          <View style={styles.line}>
            <AditText variant='detail' color='line' allowFontScaling={false}>{t('visitors.signHere')}</AditText>
          </View>
        </View>
      </AditField>
      <AditButton icon='eraser' label={t('visitors.clearSignature')} onPress={clear} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACE },
  paper: { borderRadius: CORNER, borderWidth: 2, borderColor: colors.text, overflow: 'hidden' },
  wrong: { borderColor: colors.red },
  pad: { height: 22 * SPACE },
  line: {
    position: 'absolute',
    left: 2 * SPACE,
    right: 2 * SPACE,
    bottom: SPACE,
    paddingTop: SPACE / 2,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    pointerEvents: 'none'
  }
})
