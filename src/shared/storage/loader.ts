export type Loader = {
  /** Reads the stored state once. Resolves to false when storage fails; the next call tries again. */
  load(): Promise<boolean>;
  isLoaded(): boolean;
};

export function createLoader(read: () => Promise<void>): Loader {
  let hasLoaded = false;
  let attempt: Promise<boolean> | null = null;

  async function attemptRead(): Promise<boolean> {
    try {
      await read();
      hasLoaded = true;
    } catch {
      // Persistence has reported the failure.
      attempt = null;
    }
    return hasLoaded;
  }

  return {
    load: () => (attempt ??= attemptRead()),
    isLoaded: () => hasLoaded,
  };
}
