import iconUrl from '../../../assets/icon.svg'
import { handsetName } from '../handset'
import { ControlPanel } from './ControlPanel'
import { Logins } from './Logins'
import { Phone } from './Phone'

export function PreviewPage () {
  return (
    <main>
      <title>{`${handsetName()} · Adit preview`}</title>
      <link rel='icon' href={iconUrl} />
      <div>
        <header>
          <img src={iconUrl} alt='' />
          <div>
            <h1>Adit · {handsetName()}</h1>
            <a href='/' target='_blank' rel='noreferrer'>Open another handset</a>
          </div>
        </header>
        <Logins />
      </div>
      <Phone />
      <ControlPanel />
    </main>
  )
}
