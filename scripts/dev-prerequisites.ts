import { spawnSync } from "node:child_process"
import { createServer } from "node:net"
import which from "which"

import { ROOT_DIRECTORY } from "./paths"

function isPortAvailable(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer()
    server.once("error", () => resolve(false))
    server.listen(port, "0.0.0.0", () => server.close(() => resolve(true)))
  })
}

function hasServerPackages(): boolean {
  const poetryArguments = ["-C", "backend", "run", "python", "-c", "import fastapi, uvicorn"]
  return spawnSync("poetry", poetryArguments, { cwd: ROOT_DIRECTORY }).status === 0
}

/** Returns a one-line message, or null when nothing is missing. The server checks MySQL itself. */
export async function findMissingPrerequisite(
  portsByService: Record<string, number>,
): Promise<string | null> {
  if (!which.sync("poetry", { nothrow: true })) {
    return "Poetry is not on PATH. See https://python-poetry.org/docs/#installation"
  }
  if (!hasServerPackages()) {
    return "The server's packages are not installed. Run: poetry -C backend install"
  }
  for (const [service, port] of Object.entries(portsByService)) {
    if (!(await isPortAvailable(port))) {
      return `The ${service} port, ${port}, is in use. Stop the process that listens on it.`
    }
  }
  return null
}
