import { Refusal } from '../../http/Refusal.js'

/** A file that can be read in more than one way. The import goes on once `option` is given the id of one of `choices`. */
export class Question extends Refusal {
  constructor (message, option, choices) {
    super(422, 'question', message)
    Object.assign(this, { option, choices })
  }
}
