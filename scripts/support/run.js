import { spawnSync } from 'node:child_process'
import { delimiter, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

/** Runs a command line from the project's root, with the project's tools on the path, and returns its exit code. */
export function run(commandLine, env) {
  const PATH = [join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(delimiter)
  const settings = { ...process.env, PATH, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env }
  return spawnSync(commandLine, { cwd: ROOT, env: settings, shell: true, stdio: 'inherit' }).status ?? 1
}

export function runOrExit(commandLine, env) {
  const status = run(commandLine, env)
  if (status !== 0) process.exit(status)
}
