import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { openSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

function inProject(env) {
  const PATH = [join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(delimiter)
  return { cwd: ROOT, env: { ...process.env, PATH, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env }, shell: true }
}

/** Runs a command line from the project's root, with the project's tools on the path, and returns its exit code. */
export const run = (commandLine, env) => spawnSync(commandLine, { ...inProject(env), stdio: 'inherit' }).status ?? 1

export function runOrExit(commandLine, env) {
  const status = run(commandLine, env)
  if (status !== 0) process.exit(status)
}

/** As `run`, but lets other work go on, and writes the output to the file `log`. */
export async function runAside(commandLine, env, log) {
  const output = openSync(log, 'w')
  const [status] = await once(spawn(commandLine, { ...inProject(env), stdio: ['ignore', output, output] }), 'exit')
  return status ?? 1
}
