export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString()
}
