import { useState } from 'react'

import { useAttempt } from './useAttempt'

/**
 * `check` gives the values' errors as { field: message }. They show from the first try at submitting, and each goes as
 * soon as it is put right.
 */
export function useForm ({ initialValues, check, onSubmit }) {
  const [values, setValues] = useState(initialValues)
  const [wasTried, setWasTried] = useState(false)
  const errors = wasTried ? check(values) : {}
  const change = (changes) => setValues((current) => ({ ...current, ...changes }))

  const attempt = useAttempt(async () => {
    setWasTried(true)
    if (!Object.values(check(values)).some(Boolean)) await onSubmit(values)
  })

  return {
    values,
    errors,
    change,
    /** The props of a text input. */
    field: (name) => ({ value: values[name], error: errors[name], onChangeText: (text) => change({ [name]: text }) }),
    reset () {
      setValues(initialValues)
      setWasTried(false)
    },
    submit: attempt.run,
    isBusy: attempt.isBusy,
    failure: attempt.error
  }
}
