import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner'

import { CameraPreview } from './CameraPreview'

// A new array would restart the camera.
const FORMATS = ['qr-code']

export function CodePreview ({ onCode, onError }) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: codes => codes.forEach(({ rawValue }) => rawValue && onCode(rawValue)),
    onError
  })

  return <CameraPreview facing='back' output={output} onError={onError} />
}
