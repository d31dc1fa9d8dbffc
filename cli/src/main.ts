import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };

// Each command loads on demand, so that `replay` does not wait for the server's libraries.
const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version);

// Otherwise a mistyped command would be taken for an argument of `demo`.
const namesNoCommand = process.argv[2]?.startsWith('-') ?? true;

program
  .command('demo', { isDefault: namesNoCommand })
  .description('serve the web app and the API with simulated signals, or with a recording')
  .option('--recording <file>', 'a signal recording to play in real time')
  .action(async (options: { recording?: string }) => (await import('./demo.ts')).demo(options));

program
  .command('serve')
  .description('run the real backend, with settings from the environment')
  .action(async () => (await import('./serve.ts')).serve());

program
  .command('replay')
  .description('run a drive log through the core')
  .argument('[file]', 'a drive log; standard input when absent')
  .action(async (file?: string) => (await import('./replay.ts')).replay(file));

program
  .command('record')
  .description('print what the broker sends as a signal recording, until stopped')
  .action(async () => (await import('./record.ts')).record());

program
  .command('countdowns')
  .description('print the /signals answer after each SPaT message of a recording')
  .argument('[file]', 'a signal recording; standard input when absent')
  .action(async (file?: string) => (await import('./countdowns.ts')).countdowns(file));

program
  .command('check')
  .description('report on each crossing of a recording, worst first; exit 1 if any has a fault')
  .argument('[file]', 'a signal recording; standard input when absent')
  .option('--geojson', 'print the approaches as a crossings file instead')
  .action(async (file: string | undefined, options: { geojson?: boolean }) =>
    (await import('./check/command.ts')).check(file, options),
  );

program
  .command('snapshot')
  .description("rebuild the app's bundled crossings, zones and car parks")
  .action(async () => (await import('./snapshot/command.ts')).snapshot());

// A reader such as `head` may stop listening early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

try {
  await program.parseAsync();
} catch (error) {
  console.error(`${manifest.name}: ${(error as Error).message}`);
  process.exitCode = 1;
}
