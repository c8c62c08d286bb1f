import DataLoader from 'dataloader'

/**
 * Turns a function from many inputs to as many results into a function of one input. Requests that arrive in the same
 * turn of the event loop share one call, and so one query and one commit. Nothing is kept between calls.
 */
export function gathered (handleMany) {
  const loader = new DataLoader(handleMany, { cache: false, maxBatchSize: 200, batchScheduleFn: setImmediate })
  return (input) => loader.load(input)
}
