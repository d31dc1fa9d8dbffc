import { mapColors, roadColors } from '@/constants/theme';
import type { DriveSnapshot } from '@/lib/drive/driveStore';
import { i18n } from '@/lib/i18n';
import { useSettings } from '@/lib/stores';
import type { CarFrame } from '@/modules/car';
import { missingDataWords } from '@/lib/wording/freshness';
import { noticeWords, type NoticeWords } from '@/lib/wording/notice';
import { carCard, unlitCard } from './card';
import { mapStrokes } from './map';

function bannerWords({ guidance, missingData }: DriveSnapshot): NoticeWords | null {
  const { notice, units } = guidance;
  if (!notice) return missingDataWords(missingData);
  // The card carries the warning, and on a small screen a banner would cover it.
  if (notice.kind === 'warning') return null;
  const words = noticeWords(notice, units);
  // With its distance, an alert would be put up anew every few metres.
  return notice.kind === 'alert'
    ? { ...words, title: i18n.t(`drive.alert.${notice.alert.kind}`) }
    : words;
}

export function carFrame(drive: DriveSnapshot): CarFrame {
  const words = bannerWords(drive);
  return {
    background: drive.guidance.notice?.kind === 'warning' ? roadColors.warning : mapColors.land,
    map: mapStrokes(drive.guidance),
    card: carCard(drive),
    banner: words && {
      title: words.title,
      text: words.detail,
      dismissLabel: i18n.t('car.dismiss'),
    },
    muted: useSettings.getState().muted,
  };
}

/** What the car shows by itself once a frame has expired. */
export const blankFrame = (): CarFrame => ({
  background: mapColors.land,
  map: [],
  card: unlitCard(i18n.t('car.paused'), i18n.t('drive.silence.offline.why')),
  banner: null,
  muted: useSettings.getState().muted,
});
