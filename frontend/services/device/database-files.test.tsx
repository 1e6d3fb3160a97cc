import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite"

import { databaseFiles, MAX_CACHED_STATEMENTS } from "./database-files"

const mockRun = jest.fn()
const mockFinalize = jest.fn()
const mockDatabase = {
  prepareAsync: jest.fn(async (sql: string) => ({
    executeForRawResultAsync: async (parameters: unknown[]) => {
      const rows = await mockRun(sql, parameters)
      return { getAllAsync: async () => rows ?? [] }
    },
    finalizeAsync: async () => mockFinalize(sql),
  })),
  execAsync: jest.fn(),
  closeAsync: jest.fn(),
}

jest.mock("./png-files")
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => mockDatabase),
  deleteDatabaseAsync: jest.fn(),
}))

afterEach(() => jest.clearAllMocks())

const openConnection = () => databaseFiles.openDatabase("seller.db")

it("opens a connection that is not shared", async () => {
  await openConnection()
  expect(openDatabaseAsync).toHaveBeenCalledWith("seller.db", { useNewConnection: true })
})

describe("execute", () => {
  it("binds the parameters as an array", async () => {
    const connection = await openConnection()
    await connection.execute("select ?, ?", ["Ana", null])
    expect(mockRun).toHaveBeenCalledWith("select ?, ?", ["Ana", null])
  })

  it("returns rows as arrays of column values", async () => {
    const connection = await openConnection()
    mockRun.mockResolvedValueOnce([["Ana", 1500]])
    expect(await connection.execute("select name, price from orders", [])).toEqual([["Ana", 1500]])
  })

  it("prepares repeated SQL once", async () => {
    const connection = await openConnection()
    await connection.execute("select ?", [1])
    await connection.execute("select ?", [2])
    expect(mockDatabase.prepareAsync).toHaveBeenCalledTimes(1)
  })

  it("uses a temporary statement while the cached one is running", async () => {
    const connection = await openConnection()
    await connection.execute("select ?", [1])
    await Promise.all([connection.execute("select ?", [2]), connection.execute("select ?", [3])])
    expect(mockDatabase.prepareAsync).toHaveBeenCalledTimes(2)
    expect(mockFinalize).toHaveBeenCalledTimes(1)
  })

  it("finalizes the least recently used statement when the cache is full", async () => {
    const connection = await openConnection()
    for (let index = 0; index < MAX_CACHED_STATEMENTS; index++) {
      await connection.execute(`select ${index}`, [])
    }
    await connection.execute("select 0", [])
    await connection.execute("select 'new'", [])
    expect(mockFinalize.mock.calls).toEqual([["select 1"]])
  })

  it("rejects with the error of the statement when finalizing it also fails", async () => {
    const connection = await openConnection()
    mockRun.mockRejectedValueOnce(new Error("UNIQUE constraint failed"))
    mockFinalize.mockRejectedValueOnce(new Error("Error finalizing statement"))
    await expect(connection.execute("insert", [])).rejects.toThrow("UNIQUE constraint failed")
    expect(mockFinalize).toHaveBeenCalledWith("insert")
  })
})

it("finalizes cached statements on close", async () => {
  const connection = await openConnection()
  await connection.execute("select 1", [])
  await connection.close()
  expect(mockFinalize).toHaveBeenCalledWith("select 1")
  expect(mockDatabase.closeAsync).toHaveBeenCalled()
})

describe("deleteDatabase", () => {
  it("leaves WAL mode, which removes the write-ahead log", async () => {
    await databaseFiles.deleteDatabase("seller.db")
    expect(mockDatabase.execAsync).toHaveBeenCalledWith("PRAGMA journal_mode = DELETE")
  })

  it("deletes a corrupt file", async () => {
    mockDatabase.execAsync.mockRejectedValueOnce(new Error("file is not a database"))
    await databaseFiles.deleteDatabase("seller.db")
    expect(deleteDatabaseAsync).toHaveBeenCalledWith("seller.db")
  })
})
