import { onTestFinished } from 'vitest';
import { launch } from '../../server/test/support/processes.ts';

/** Runs the command line with no setting but those in `env`, on any free port. */
export function command(args: string[], env: object = {}) {
  const running = launch([process.execPath, '--import', 'tsx', 'cli/src/main.ts', ...args], {
    PORT: '0',
    ...env,
  });
  onTestFinished(async () => void (await running.stop('SIGKILL')));
  return running;
}

export const getJson = async (url: string): Promise<any> => (await fetch(url)).json();

/** The JSON lines that a command prints for `input`. Throws if the command fails. */
export async function printedFor(args: string[], input = ''): Promise<any[]> {
  const { child, exited, output } = command(args);
  child.stdin.end(input);
  if ((await exited) !== 0) throw new Error(output.stderr);
  return output.stdout
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));
}
