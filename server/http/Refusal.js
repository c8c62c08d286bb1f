/** A request that the server will not carry out. Its message is shown to people, so it says what to do. */
export class Refusal extends Error {
  constructor (status, code, message) {
    super(message)
    this.status = status
    this.code = code
  }

  get body () {
    return { code: this.code, message: this.message }
  }
}

export const forbidden = (message) => new Refusal(403, 'forbidden', message)
export const malformed = (message) => new Refusal(400, 'malformed', message)
export const tooLarge = (limit) => new Refusal(413, 'tooLarge', `The request is larger than the limit of ${limit}.`)
export const busy = () => new Refusal(503, 'busy', 'The server is busy. Try again in a moment.')

/** The promise's value, or the Refusal that it rejects with. Any other error is thrown on. */
export const refusalOr = (promise) => promise.catch((error) => {
  if (error instanceof Refusal) return error
  throw error
})

/** Refuses with the first of a rule's { field: problem }, in the words that `messages` has for it. */
export function refuseFirstProblem (problems, messages) {
  const [problem] = Object.values(problems)
  if (problem) throw new Refusal(422, problem, messages[problem])
}
