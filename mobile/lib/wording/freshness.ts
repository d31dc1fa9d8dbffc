import { formatMoment } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import type { MissingData, Resource } from '@/lib/queries';
import type { NoticeWords } from './notice';

/** The banner's words, or null when nothing is missing. */
export function missingDataWords(missing: readonly MissingData[]): NoticeWords | null {
  if (missing.length === 0) return null;
  const names = missing.map((part) => i18n.t(`drive.missing.${part}`));
  return { title: i18n.t('drive.liveDataUnavailable'), detail: names.join(' · ') };
}

/** Names each source behind a list that is off, or that has given nothing. */
export const absentSourceSentences = ({ answer }: Resource<unknown>) =>
  (answer?.sources ?? []).flatMap(({ name, state }) =>
    state === 'off' || state === 'waiting'
      ? i18n.t(`pages.feed.source.${state}`, { name: i18n.t(`pages.feed.source.${name}`) })
      : [],
  );

function staleSentence({ updatedAt }: Resource<unknown>, listed: boolean) {
  if (!updatedAt) return i18n.t('pages.feed.undated');
  const time = formatMoment(updatedAt);
  return i18n.t(listed ? 'pages.feed.stale' : 'pages.feed.staleEmpty', { time });
}

/** Why a list is not live. `listed`: it has rows to show. */
export function freshnessSentences(feed: Resource<unknown>, listed: boolean): string[] {
  switch (feed.freshness) {
    case 'loading':
    case 'fresh':
      return [];
    case 'off':
    case 'failed':
      return [i18n.t(`pages.feed.${feed.freshness}`)];
    case 'partial':
      return [
        ...absentSourceSentences(feed),
        ...(listed ? [] : [i18n.t('pages.feed.nothingElse')]),
      ];
    case 'stale':
      return [staleSentence(feed, listed), ...absentSourceSentences(feed)];
  }
}
