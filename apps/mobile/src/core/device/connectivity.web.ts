/**
 * Reports changes only. `navigator.onLine` is false on a computer with no
 * network, where a server on the same computer still answers.
 */
export function watchConnectivity(
  onChange: (online: boolean) => void,
): () => void {
  const watch = new AbortController();
  const { signal } = watch;
  window.addEventListener('online', () => onChange(true), { signal });
  window.addEventListener('offline', () => onChange(false), { signal });
  return () => watch.abort();
}

/** A browser closes its own sockets when the network changes. */
export const watchNetworkSwitch = (): (() => void) => () => {};
