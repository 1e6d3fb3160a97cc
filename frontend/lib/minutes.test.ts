import { parseMinutes } from "./minutes"

const RANGE = { min: 5, max: 1440 }

describe("parseMinutes", () => {
  it.each([
    ["45", 45],
    [" 45 min", 45],
    ["45 Minutos", 45],
    ["45m", 45],
    ["+10", 10],
    ["045", 45],
    ["٤٥", 45],
    ["5", 5],
    ["1440", 1440],
    ["1.440", 1440],
    ["1,440", 1440],
  ])("reads %j as %i", (input, value) => {
    expect(parseMinutes(input, RANGE)).toEqual({ ok: true, value })
  })

  it.each([
    [" ", "required"],
    ["1.5", "malformed"],
    ["0.030", "malformed"],
    ["2 h", "malformed"],
    ["1:30", "malformed"],
    ["1 30", "malformed"],
    ["1e2", "malformed"],
    ["4", "out_of_range"],
    ["1441", "out_of_range"],
    ["-10", "out_of_range"],
  ])("rejects %j as %s", (input, error) => {
    expect(parseMinutes(input, RANGE)).toEqual({ ok: false, error })
  })
})
