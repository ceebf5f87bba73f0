let serverLeadMs = 0;

export function noteServerTime(serverTimeMs: number): void {
  if (Number.isFinite(serverTimeMs)) {
    serverLeadMs = serverTimeMs - Date.now();
  }
}

/** Milliseconds since 1970 by the server's clock, which sets every deadline. */
export const serverNow = (): number => Date.now() + serverLeadMs;
