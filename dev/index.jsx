import { AppRegistry } from 'react-native'

import { name } from '../app.json'
import { App } from '../src/App'
import { showCodesToOtherTabs } from './preview/camera/otherTab'
import { createBrowserDevice } from './preview/device'
import { loadFonts } from './preview/fonts'
import { followFontSize } from './preview/fontSize'
import './preview/phone.css'

await loadFonts()
followFontSize()
showCodesToOtherTabs()

const device = createBrowserDevice()

AppRegistry.registerComponent(name, () => () => <App device={device} />)
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') })
