/** Everything that can run in the background. Each takes one plain value and gives one, as both cross to a worker. */
export const ANALYSES = {};
