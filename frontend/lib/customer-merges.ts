/**
 * Follows `mergedIntoIds` from `customerId` to the customer that stands for it. Two phones can merge
 * two customers into each other; such a cycle resolves to its lowest id on every phone.
 */
export function resolveCanonicalId(customerId: string, mergedIntoIds: Map<string, string>): string {
  const visitedIds: string[] = []
  let currentId = customerId
  while (!visitedIds.includes(currentId)) {
    const nextId = mergedIntoIds.get(currentId)
    if (nextId === undefined) return currentId
    visitedIds.push(currentId)
    currentId = nextId
  }
  const cycleIds = visitedIds.slice(visitedIds.indexOf(currentId))
  return cycleIds.reduce((lowestId, id) => (id < lowestId ? id : lowestId))
}
