import { distanceWords } from '@/lib/wording/measures';
import { noticeWords } from '@/lib/wording/notice';

test.each([
  [-2, 'kmh', '< 10 m'],
  [4, 'kmh', '< 10 m'],
  [4, 'mph', '< 10 yd'],
  [6, 'kmh', '10 m'],
  [1640, 'kmh', '1.6 km'],
] as const)('%d m in %s reads "%s"', (metres, units, words) => {
  expect(distanceWords(metres, units)).toBe(words);
});

test('an alert that has been reached has no distance', () => {
  const alert: any = { kind: 'works', street: '' };
  const titleAt = (distanceM) => noticeWords({ kind: 'alert', alert, distanceM }, 'kmh').title;
  expect([40, 3].map(titleAt)).toEqual(['Road works in 40 m', 'Road works']);
});
