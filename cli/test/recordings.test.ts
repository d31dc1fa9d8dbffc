import { signalsAnswerSchema } from '@tla/core';
import { describe, expect, test } from 'vitest';
import { T0 } from '../../server/test/support/feed.ts';
import { group, mapMessage, spatMessage } from '../../server/test/support/messages.ts';
import { until } from '../../server/test/support/processes.ts';
import { etsiUper } from '../../server/test/uper/encode.ts';
import { command, getJson } from './commands.ts';
import { line, recording } from './recordingFiles.ts';

const spat = (id: number, second: number, phase: string) =>
  spatMessage(id, T0 + second * 1000, [group(1, phase, T0 + 30_000)]);

describe('countdowns', () => {
  const both = {
    spat: {
      intersections: [spat(1, 13, 'red'), spat(2, 13, 'green')].flatMap(
        (one) => one.spat.intersections,
      ),
    },
  };
  const lines = [
    line(0, mapMessage(1)),
    line(0, spat(1, 0, 'green')),
    line(1, spat(1, 0, 'green')),
    line(2, spatMessage(1, T0, [], { states: 'broken' })),
    line(3, 'not a message'),
    line(12, spat(1, 0, 'green')),
    line(13, both),
  ];

  test("prints an answer for each crossing in each SPaT message, on the recording's clock", async () => {
    const fromFile = command(['countdowns', recording(lines, 'signals.jsonl.gz')]);
    const fromInput = command(['countdowns']);
    fromInput.child.stdin.end(`\uFEFF${lines.join('\r\n\r\n')}`);
    expect([await fromFile.exited, await fromInput.exited]).toEqual([0, 0]);
    expect(fromInput.output.stdout).toBe(fromFile.output.stdout);

    const answers = fromFile.output.stdout
      .trim()
      .split('\n')
      .map((text) => signalsAnswerSchema.parse(JSON.parse(text)));
    expect(
      answers.map(({ serverTime, origin, items }) => [
        serverTime.slice(17, 19),
        origin,
        items[0]?.phase,
      ]),
    ).toEqual([
      ['00', 'replay', 'green'],
      ['01', 'replay', 'green'],
      ['02', 'replay', 'green'],
      ['12', 'replay', 'unknown'],
      ['13', 'replay', 'red'],
      ['13', 'replay', undefined],
    ]);
    expect(fromFile.output.stderr).toContain(
      '1 repeated, 1 malformed, 1 notSignalMessage, 1 wrongTime',
    );
  });

  test('reads UPER lines as their JSON twins, past one that is cut short', async () => {
    const messages = [mapMessage(1), spat(1, 0, 'green')];
    const binary = [Buffer.from([2, 4, 0]), ...messages.map(etsiUper)].map((bytes) =>
      JSON.stringify({ receivedAt: new Date(T0), uper: bytes.toString('hex') }),
    );
    const runs = [binary, messages.map((message) => line(0, message))].map((twin) =>
      command(['countdowns', recording(twin)]),
    );
    expect(await Promise.all(runs.map(({ exited }) => exited))).toEqual([0, 0]);
    expect(runs[0]!.output).toEqual({
      stdout: runs[1]!.output.stdout,
      stderr: expect.stringContaining('1 malformed'),
    });
    expect(runs[0]!.output.stdout).toContain('"phase":"green"');
  });

  test.each([
    ['{"receivedAt":"2026-03-10T10:20:00Z","uper":"02x4"}', /line 3: uper: expected pairs of hex/],
    ['{"receivedAt":', /line 3: .*JSON/],
    ['{"receivedAt":"yesterday","message":{}}', /line 3: receivedAt/],
    ['{"receivedAt":"2026-03-10T10:20:00Z"}', /line 3: message/],
  ])('stops at the broken line %s, after the answers before it', async (broken, cause) => {
    const { exited, output } = command(['countdowns', recording([...lines.slice(0, 2), broken])]);
    expect(await exited).toBe(1);
    expect(output.stderr).toMatch(cause);
    expect(output.stdout.trim().split('\n')).toHaveLength(1);
  });
});

describe('demo', () => {
  test('serves the simulated city, marked as such', async () => {
    const demo = command(['demo']);
    const url = await demo.address();
    expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
    for (const route of ['crossings', 'signals', 'alerts', 'zones', 'travel-times', 'car-parks']) {
      const { origin, items } = await getJson(`${url}/${route}`);
      expect([route, origin, items.length > 0]).toEqual([route, 'simulated', true]);
    }
    expect(await demo.stop('SIGINT')).toBe(0);
  });

  test("plays a recording on today's clock, and stops while it waits", async () => {
    const reds = Array.from({ length: 20 }, (_, index) =>
      line(index + 1, spat(1, index + 1, 'red')),
    );
    const demo = command([
      'demo',
      '--recording',
      recording([line(0, mapMessage(1)), line(0, spat(1, 0, 'green')), ...reds]),
    ]);
    const url = await demo.address();
    const answer = await until(async () => {
      const latest = await getJson(`${url}/signals?crossingId=c1`);
      return latest.items[0].phase === 'red' && latest;
    });
    expect(answer.origin).toBe('replay');
    expect(Math.abs(Date.now() - Date.parse(answer.items[0].observedAt))).toBeLessThan(60_000);
    expect(answer.items[0].secondsToChange).toBeGreaterThan(8);
    expect(await demo.stop()).toBe(0);
  });

  test.each([
    ['a broken line', [line(0, mapMessage(1)), '{'], 'line 2'],
    ['no MAP', [line(0, spat(1, 0, 'red'))], 'no readable MAP'],
  ])('refuses a recording with %s', async (_fault, lines, cause) => {
    const { exited, output } = command(['demo', '--recording', recording(lines)]);
    expect([await exited, output.stderr]).toEqual([1, expect.stringContaining(cause)]);
  });
});
