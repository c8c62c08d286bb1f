import { createRoot } from 'react-dom/client'

import { controls } from '../controls'
import { loadFonts } from '../fonts'
import { claimHandset } from '../handset'
import { PreviewPage } from './PreviewPage'
import './page.css'

await Promise.all([claimHandset(), loadFonts()])
// Loading the page starts the app, and an app starts on screen.
controls.set('foreground', true)

createRoot(document.getElementById('root')).render(<PreviewPage />)
