/** In code points. cases/limits.json holds the server to the same values. */
export const MAX_LENGTHS = {
  itemDescription: 120,
  itemCode: 20,
  customerName: 60,
  cancelReason: 200,
  title: 80,
  messageTemplate: 1000,
}

export const WINDOW_MINUTES_RANGE = { min: 5, max: 1440 }
export const EXTENSION_MINUTES_RANGE = { min: 1, max: 1440 }
export const MAX_EXTENSION_COUNT = 10
