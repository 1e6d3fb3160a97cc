export type StreamClaim = { customerName: string; priceMajor: number }

const CUSTOMER_NAMES = `
  Ana Bea Carla Dora Elena Fabi Gina Hilda Ines Julia Karen Lola Marta Nora Olga
  Paula Quinn Rosa Sara Tania Ursula Vera Wendy Ximena Yara Zoe Abril Bruna Celia Diana
  Emma Flor Greta Helen Irma Joana Kiara Luz Mirna Nadia Pilar Rita Sofia Teresa Vilma
`
  .trim()
  .split(/\s+/)

/** More prices than Quick Add suggests, with the cheap ones more frequent. */
const PRICES_MAJOR = [5, 5, 5, 10, 10, 10, 15, 15, 20, 20, 8, 12, 25, 35]

/** The Park-Miller generator, so that a seed always gives the same stream. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1
  let state = seed
  return () => {
    state = (state * 48_271) % modulus
    return state / modulus
  }
}

/** Returns `claimCount` claims in random order, with at least one from each customer. */
export function generateClaims(claimCount: number, seed: number): StreamClaim[] {
  const getRandom = createRandom(seed)

  function pickItem<Item>(items: Item[]): Item {
    const item = items[Math.floor(getRandom() * items.length)]
    if (item === undefined) throw new RangeError("items must not be empty")
    return item
  }

  return Array.from({ length: claimCount }, (_, index) => ({
    customerName: CUSTOMER_NAMES[index] ?? pickItem(CUSTOMER_NAMES),
    priceMajor: pickItem(PRICES_MAJOR),
    sortKey: getRandom(),
  })).sort((first, second) => first.sortKey - second.sortKey)
}
