import { spawn } from "node:child_process"
import { EventEmitter, once } from "node:events"
import path from "node:path"

import { createPngFormPart } from "@/test/server/fake-server"

import type { TestServer } from "./simulation"

const BACKEND_DIRECTORY = path.join(__dirname, "../../../backend")

function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || "mysql+pymysql://root@127.0.0.1:3306")
  url.pathname = "/dibsbook_test_convergence"
  return url.href
}

/** Runs the development server on a free port, and reads sign-in codes from its output. */
export function startRealServer() {
  const child = spawn("poetry", ["run", "python", "-m", "dev", "--port", "0"], {
    cwd: BACKEND_DIRECTORY,
    env: {
      ...process.env,
      REDIS_URL: undefined,
      SMTP_URL: undefined,
      DATABASE_URL: getDatabaseUrl(),
      BCRYPT_ROUNDS: "4",
      CODE_LIMIT_PER_ADDRESS_PER_HOUR: "100",
      CODE_LIMIT_PER_ADDRESS_PER_DAY: "100",
      CODE_LIMIT_PER_IP_PER_HOUR: "100000",
      VERIFY_LIMIT_PER_IP_PER_HOUR: "100000",
    },
  })
  const activity = new EventEmitter()
  let unreadOutput = ""
  let hasExited = false

  function appendOutput(chunk: unknown): void {
    unreadOutput += String(chunk)
    activity.emit("activity")
  }
  child.stdout.on("data", appendOutput)
  child.stderr.on("data", appendOutput)
  child.on("error", appendOutput)
  child.on("close", () => {
    hasExited = true
    activity.emit("activity")
  })

  /** Returns the first group of `pattern`, and discards the output up to the end of the match. */
  async function waitForOutput(pattern: RegExp): Promise<string> {
    let match = pattern.exec(unreadOutput)
    while (!match?.[1]) {
      if (hasExited) throw new Error(`The server exited:\n${unreadOutput}`)
      await once(activity, "activity")
      match = pattern.exec(unreadOutput)
    }
    unreadOutput = unreadOutput.slice(match.index + match[0].length)
    return match[1]
  }

  return {
    async waitUntilReady(): Promise<TestServer> {
      return {
        transport: {
          apiUrl: await waitForOutput(/running on (http:\S+) /),
          fetch: fetchWholeResponse,
          // A real socket's frames would arrive at times that the seed does not decide.
          openSocket: () => ({ send() {}, close() {} }),
          createPngFormPart,
        },
        readSignInCode: (email) => waitForOutput(new RegExp(`Mail to ${email}: (\\d{6})`)),
      }
    },

    async stop(): Promise<void> {
      if (child.kill()) await once(child, "close")
    },
  }
}

/** Reads the body first, so that the phone waits for no I/O once it is handed the response. */
async function fetchWholeResponse(url: string, init: RequestInit): Promise<Response> {
  const response = await fetch(url, init)
  return response.body ? new Response(await response.arrayBuffer(), response) : response
}
