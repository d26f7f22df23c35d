import {spawn, type ChildProcess, type SpawnOptions} from 'node:child_process';

const children: ChildProcess[] = [];
let isStopping = false;

function stopProcesses(): void {
  isStopping = true;
  for (const child of children) {
    child.kill('SIGTERM');
  }
}

/** Starts a long-running process. When one exits, or on Ctrl-C, all stop. */
export function startProcess(
  name: string,
  [command, ...commandArguments]: [string, ...string[]],
  options: SpawnOptions,
): void {
  if (children.length === 0) {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, stopProcesses);
    }
  }
  const child = spawn(command, commandArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  children.push(child);
  child.on('exit', exitCode => {
    if (!isStopping) {
      console.error(`${name} exited with code ${exitCode}.`);
      process.exitCode = 1;
      stopProcesses();
    }
  });
}

export function areProcessesRunning(): boolean {
  return !isStopping;
}
