import { readServerAddress } from './serverAddress'

// Two spellings of one server must come out the same, or the queue would seem to belong to another.
it.each([
  [' https://adit.example.com/ ', 'https://adit.example.com'],
  ['HTTPS://Adit.Example.com:443', 'https://adit.example.com'],
  ['adit.example.com:8443', 'https://adit.example.com:8443'],
  ['https://example.com/Adit/', 'https://example.com/Adit'],
  ['https://[::1]:8443', 'https://[::1]:8443']
])('reads %j as %s', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address)
})

it.each(['http://adit.example.com', 'ftp://adit.example.com'])('refuses %s, which is not https', (typed) => {
  expect(() => readServerAddress(typed)).toThrow('notHttps')
})

it.each(['https://', 'adit server', 'https://adit.example.com@elsewhere.test', 'https://example.com/?a=1'])(
  'refuses %j, which is no server address', (typed) => {
    expect(() => readServerAddress(typed)).toThrow('notAnAddress')
  }
)
