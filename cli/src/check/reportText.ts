import { isFault, type CrossingReport, type Finding } from '@tla/server';

const COLUMNS = ['Group', 'Countdowns shown', 'right', 'Arrivals called', 'right'];

const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
const share = (part: number, whole: number) =>
  whole > 0 ? `${((100 * part) / whole).toFixed(1)}%` : '-';
const toSecond = (instant: string) => instant.replace(/\.\d+Z$/, 'Z');
const indented = (line: string) => `  ${line}`;
/** Names come from the feed, and must not be able to steer a terminal or forge a line. */
const printable = (line: string) => line.replace(/\p{C}/gu, ' ');

function whenSeen({ messages, firstAt, lastAt }: NonNullable<Finding['seen']>) {
  if (messages === 1) return `once, at ${toSecond(firstAt)}`;
  return `${counted(messages, 'time')}, from ${toSecond(firstAt)} to ${toSecond(lastAt)}`;
}

function findingLines(finding: Finding) {
  const { problem, remedy, groups = [], detail, seen } = finding;
  const evidence = [
    groups.length > 0 && `${groups.length === 1 ? 'group' : 'groups'} ${groups.join(', ')}`,
    detail,
    seen && whenSeen(seen),
  ].filter(Boolean);
  return [
    `${isFault(finding) ? 'Fault' : 'Remark'}: ${problem}`,
    ...(evidence.length > 0 ? [indented(`Seen: ${evidence.join('; ')}`)] : []),
    ...(remedy ? [indented(`To do: ${remedy}`)] : []),
  ];
}

function scoreTable(scores: CrossingReport['scores']) {
  if (scores.length === 0) return [];
  const rows = [
    COLUMNS,
    ...scores.map(({ group, score }) => [
      group,
      share(score.shown, score.readings),
      share(score.right, score.shown),
      share(score.called, score.arrivals),
      share(score.calledRight, score.called),
    ]),
  ];
  const widths = COLUMNS.map((_, column) => Math.max(...rows.map((row) => row[column]!.length)));
  return rows.map((row) => row.map((cell, column) => cell.padStart(widths[column]!)).join('  '));
}

function crossingLines({ crossingId, name, findings, scores }: CrossingReport) {
  const faults = findings.filter(isFault).length;
  const verdict = faults > 0 ? counted(faults, 'fault') : 'OK';
  return [
    '',
    `${[crossingId, name].join(' ').trim()}: ${verdict}`,
    ...[...findings.flatMap(findingLines), ...scoreTable(scores)].map(indented),
  ];
}

export function reportText(reports: readonly CrossingReport[], unused: string | null) {
  const faulty = reports.filter(({ findings }) => findings.some(isFault)).length;
  const summary = `${counted(reports.length, 'crossing')}, ${faulty > 0 ? `${faulty} with faults` : 'all OK'}.`;
  return [summary, ...(unused ? [unused] : []), ...reports.flatMap(crossingLines)]
    .map(printable)
    .join('\n');
}
