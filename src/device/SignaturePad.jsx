import { useRef } from 'react'
import { View } from 'react-native'
import SignatureCanvas from 'react-native-signature-canvas'

const pageStyle = backgroundColor => `
  body, .m-signature-pad { background-color: ${backgroundColor}; }
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer, img { display: none; }
`

function signatureIn (dataUrl) {
  const markup = atob(dataUrl.split(',')[1])
  // The canvas takes a tap for a signature. It draws taps as circles and strokes as paths.
  return markup.includes('<path') ? markup : null
}

export function SignaturePad ({ onChange, onDrawingChange, penColor, backgroundColor, style }) {
  const canvas = useRef(null)
  const readSignature = () => canvas.current?.readSignature()

  // The canvas never reports the end of a stroke that the system interrupts.
  function handleTouchCancel () {
    onDrawingChange(false)
    readSignature()
  }

  return (
    <View
      style={style}
      onTouchStart={() => onDrawingChange(true)}
      onTouchEnd={() => onDrawingChange(false)}
      onTouchCancel={handleTouchCancel}
    >
      <SignatureCanvas
        ref={canvas}
        imageType='image/svg+xml'
        penColor={penColor}
        minWidth={1}
        webStyle={pageStyle(backgroundColor)}
        webviewContainerStyle={{ backgroundColor }}
        loadingOverlayProps={{ loadingOverlayStyle: { backgroundColor }, activityIndicatorProps: { color: penColor } }}
        // Keeps the form around the pad from taking a vertical stroke for a scroll on Android.
        nestedScrollEnabled
        // The page loads again, empty, if the system has ended its process.
        onLoadEnd={() => onChange(null)}
        onEnd={readSignature}
        onOK={dataUrl => onChange(signatureIn(dataUrl))}
        onEmpty={() => onChange(null)}
      />
    </View>
  )
}
