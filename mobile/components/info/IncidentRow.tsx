import type { Alert } from '@tla/core';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { ALERT_ICONS } from '@/constants/markers';
import { formatMoment } from '@/lib/format';
import { showOnMap } from '@/lib/map/focus';

export function IncidentRow({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { kind, street, severity, startsAt, endsAt } = alert;
  const start = formatMoment(startsAt);
  return (
    <Row
      leading={
        <IconTile
          icon={ALERT_ICONS[kind]}
          color={severity === 'high' ? colors.error : colors.accent}
        />
      }
      title={[t(`drive.alert.${kind}`), street].filter(Boolean).join(' · ')}
      details={[
        alert.description,
        endsAt
          ? t('pages.info.period', { start, end: formatMoment(endsAt) })
          : t('pages.info.openPeriod', { start }),
      ]}
      onPress={() => showOnMap(alert)}
    />
  );
}
