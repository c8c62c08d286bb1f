import { LOGINS, PASSWORD } from '../../demoMine/logins.mjs'
import { Copyable } from './Copyable'

const { SERVER_ADDRESS } = import.meta.env

export function Logins () {
  return (
    <>
      <section>
        <h2>Server address</h2>
        <Copyable text={SERVER_ADDRESS} />
      </section>
      <section>
        <h2>Password</h2>
        <Copyable text={PASSWORD} />
      </section>
      <section>
        <h2>Employee numbers</h2>
        <dl>
          {LOGINS.map(({ number, about }) => <div key={number}><dt>{number}</dt><dd>{about}</dd></div>)}
        </dl>
      </section>
      <section>
        <a href={`${SERVER_ADDRESS}/console`} target='_blank' rel='noreferrer'>Open the console</a>
        <p className='note'>The browser will warn you of its certificate, which was made on this computer.</p>
      </section>
    </>
  )
}
