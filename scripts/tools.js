import { execFile, spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');

/** Runs a command to its end, and ends this process too if it fails. */
export function run(command, args, options) {
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs Node scripts side by side, printing each one's output whole. Any failure ends this process. */
export async function runTogether(scripts) {
  const runOne = (args) =>
    new Promise((resolve) => {
      execFile(process.execPath, args, { cwd: ROOT, maxBuffer: Infinity }, (error, out, err) => {
        process.stdout.write(out + err, () => resolve(!error));
      });
    });
  const passes = await Promise.all(scripts.map(runOne));
  if (passes.includes(false)) process.exit(1);
}

export const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((child) => child.isFile())
    .map((file) => path.join(file.parentPath, file.name));

export const installed = (file) => path.join(ROOT, 'node_modules', file);

export const expo = (...args) =>
  run(process.execPath, [installed('expo/bin/cli'), ...args], {
    cwd: path.join(ROOT, 'app'),
    // Progress goes to standard error, because `npm pack` prints its result on standard output.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
