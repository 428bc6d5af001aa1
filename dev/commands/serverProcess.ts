import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const CARGO_OPTIONS = [
  '--locked',
  '--manifest-path',
  path.join(PROJECT_ROOT, 'server/Cargo.toml'),
  '--bin',
  'ovalis-server',
];

export interface ServerProcess {
  /** Resolves when the process ends, and rejects when cargo cannot be started. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Builds the Rust server if necessary and runs it, with cargo's progress on the terminal. */
export function startServerProcess(environment: Record<string, string>): ServerProcess {
  // In its own process group, one signal also reaches the compilers of an unfinished build.
  const hasProcessGroup = process.platform !== 'win32';
  const child = spawn('cargo', ['run', ...CARGO_OPTIONS], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: hasProcessGroup,
  });
  const exited = once(child, 'exit').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    throw new Error('cargo was not found on PATH. Install Rust from https://rustup.rs.');
  });

  return {
    exited,
    async stop() {
      if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
      process.kill(hasProcessGroup ? -child.pid : child.pid, 'SIGTERM');
      await exited;
    },
  };
}
