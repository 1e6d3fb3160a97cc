import type { Device, Simulation } from "./simulation"

export type StepContext = Device & {
  simulation: Simulation
  /** Returns the seeded choice among `items`. */
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item
}

/** `weight` is the step's relative frequency. */
export type Step = { weight: number; run(context: StepContext): unknown }
