/** A fault in an operator's files. Its message names the cause and the cure. */
export class RegionError extends Error {
  override name = 'RegionError';
}
