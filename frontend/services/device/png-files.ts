import { Directory, File, Paths } from "expo-file-system"

function getPngDirectory(): Directory {
  return new Directory(Paths.cache, "png")
}

/** Writes a temporary file for an upload or a share sheet. The database keeps the image itself. */
export function writePngFile(fileName: string, pngBase64: string): File {
  const file = new File(getPngDirectory(), fileName)
  file.create({ intermediates: true, overwrite: true })
  file.write(pngBase64, { encoding: "base64" })
  return file
}

/** Not for right after a share: the other app may still be reading the file. */
export function deletePngFiles(): void {
  try {
    const directory = getPngDirectory()
    if (directory.exists) directory.delete()
  } catch (error) {
    console.warn("Failed to delete the temporary PNG files", error)
  }
}
