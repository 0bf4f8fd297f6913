/** Whether `error` is a Firebase error with one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes(String((error as { code?: unknown } | null)?.code));
}
