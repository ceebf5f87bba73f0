import { hasSharedData, sharedPath } from './real-regions';

/** Vitest's global set-up. What it returns runs after the summary, where it is seen. */
export default () => () => {
  if (hasSharedData) return;
  console.warn(
    `Skipped the suites on real data, since there is none in ${sharedPath()}. See docs/benchmarks.md.`,
  );
};
