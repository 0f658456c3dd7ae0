/** Starts `effect` without waiting for it. A throw or a rejection goes only to `logError`. */
export function runEffect(effect: () => Promise<void>, logError: (error: unknown) => void): void {
  try {
    effect().catch(logError);
  } catch (error) {
    logError(error);
  }
}
