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
