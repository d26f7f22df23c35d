import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

import {PYTHON_PATH, SERVER_DIRECTORY} from '../../scripts/paths';

interface SmtpMessage {
  headers: Record<string, string>;
  /** By content type. */
  bodies: Record<string, string>;
}

export interface SmtpProcess {
  port: number;
  /** Returns the messages to `address`, oldest first. */
  listMessages(address: string): Promise<SmtpMessage[]>;
  stop(): Promise<void>;
}

/** Starts a real SMTP server on a free loopback port. */
export async function startSmtpProcess(): Promise<SmtpProcess> {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.e2e.smtp'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'close');
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  const readJsonLine = async () => JSON.parse((await lines.next()).value);

  return {
    port: await readJsonLine(),
    listMessages(address) {
      child.stdin.write(`${address}\n`);
      return readJsonLine();
    },
    async stop() {
      child.stdin.end();
      await exitEvent;
    },
  };
}
