// The page and the phone's frame share the controls through localStorage, which tells each of the other's changes.

import { useCallback, useSyncExternalStore } from 'react'

import { CHOICES } from './choices.mjs'
import { handsetNumber } from './handset'

const watchers = new Set()

const keyOf = (name) => `handset ${handsetNumber()} ${name}`
const valueOf = (name, stored) => JSON.parse(stored) ?? CHOICES[name]?.initial

function announce ({ key, newValue }) {
  for (const { name, listener } of watchers) if (key === keyOf(name)) listener(valueOf(name, newValue))
}
window.addEventListener('storage', announce)

export const controls = {
  get: (name) => valueOf(name, localStorage.getItem(keyOf(name))),

  set (name, value) {
    if (value === controls.get(name)) return
    const change = { key: keyOf(name), newValue: JSON.stringify(value) }
    localStorage.setItem(change.key, change.newValue)
    announce(change)
  },

  watch (name, listener) {
    const watcher = { name, listener }
    watchers.add(watcher)
    return () => { watchers.delete(watcher) }
  }
}

export function useControl (name) {
  const watch = useCallback((listener) => controls.watch(name, listener), [name])
  return useSyncExternalStore(watch, () => controls.get(name))
}
