import { Paths } from "expo-file-system"

import { deletePngFiles, writePngFile } from "./png-files"

it("writes the decoded bytes", async () => {
  const file = writePngFile("qr.png", "iVBORw==")
  expect([...(await file.bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47])
})

it("writes to the cache directory", () => {
  expect(writePngFile("qr.png", "AAAA").uri).toContain(Paths.cache.uri)
})

it("overwrites a file with the same name", async () => {
  writePngFile("qr.png", "AAAAAAAA")
  expect(await writePngFile("qr.png", "BBBB").base64()).toBe("BBBB")
})

it("deletes the files that it wrote", () => {
  const file = writePngFile("qr.png", "AAAA")
  deletePngFiles()
  expect(file.exists).toBe(false)
})
