import firstUrl from '../../portraits/portrait-1.jpg'
import secondUrl from '../../portraits/portrait-2.jpg'

const first = { url: firstUrl, credit: 'Eileen Collins. NASA, public domain, from scikit-image.' }
const second = { url: secondUrl, credit: 'Grace Hopper. US Navy, public domain, from Matplotlib.' }

/** The portraits that each choice of the camera shows. */
export const PORTRAITS = { portrait1: [first], portrait2: [second], both: [first, second] }
