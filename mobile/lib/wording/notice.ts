import type { Notice, Units } from '@tla/core';
import { i18n } from '@/lib/i18n';
import { distanceWords, limitIn, speedWords } from './measures';

export interface NoticeWords {
  title: string;
  /** The feed's own text. */
  detail: string | null;
}

/** Nearer than this, an alert is simply here. */
const HERE_M = 15;

export function noticeWords(notice: Notice, units: Units): NoticeWords {
  switch (notice.kind) {
    case 'warning':
      return { title: i18n.t('drive.warning'), detail: null };
    case 'zone': {
      const speed = speedWords(limitIn(units, notice.zone.limitKmh), units);
      return { title: i18n.t(`drive.zone.${notice.zone.kind}`, { speed }), detail: null };
    }
    case 'alert': {
      const kind = i18n.t(`drive.alert.${notice.alert.kind}`);
      const distance = distanceWords(notice.distanceM, units);
      return {
        title: notice.distanceM < HERE_M ? kind : i18n.t('drive.alertAhead', { kind, distance }),
        detail: notice.alert.street || null,
      };
    }
  }
}
