/** Returns a rejection handler for work that a native event starts, which has no caller to reject to. */
export function logFailure(operation: string): (error: unknown) => void {
  return error => console.warn(`${operation} failed`, error);
}
