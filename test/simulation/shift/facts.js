import { isDeepStrictEqual } from 'node:util'

/** The facts that are counted of one shift's result. A verdict is listed once for each clear that has it. */
export const factsOf = ({ clears, stillQueued, rollsByHandset }) => [
  clears.length > 0 && 'endedInAClear',
  stillQueued.length > 0 && 'queueLeft',
  rollsByHandset.some((rolls) => !isDeepStrictEqual(rolls, rollsByHandset[0])) && 'rollsDiffer',
  ...clears.map((inside) => inside.length > 0 ? 'clearOverSomeone' : 'clearOverNobody'),
  ...clears.flatMap((inside) => [...new Set(inside.map(({ verdict }) => verdict))])
].filter(Boolean)
