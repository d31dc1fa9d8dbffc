import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { showPrompt } from '@/components/ui/ConfirmDialog';
import { onPhone } from '@/lib/device/permissions';
import { shareFile } from '@/lib/device/shareFile';
import { latestDriveLog } from '@/lib/drive/drives';
import { useDrive } from '@/lib/drive/driveStore';
import { i18n } from '@/lib/i18n';
import { MenuLink } from './Menu';

const explain = (why: 'moving' | 'empty' | 'failed') =>
  showPrompt({ title: i18n.t('device.report.title'), body: i18n.t(`device.report.${why}`) });

function shareReport() {
  const name = `wrong-light-${format(Date.now(), 'yyyy-MM-dd-HHmm')}.jsonl`;
  shareFile(name, latestDriveLog().text()).catch(() => explain('failed'));
}

function askToReport() {
  if (latestDriveLog().isEmpty()) return explain('empty');
  if (!useDrive.getState().guidance.standing) return explain('moving');
  showPrompt({
    title: i18n.t('device.report.title'),
    body: i18n.t('device.report.body'),
    action: {
      label: i18n.t(onPhone ? 'device.report.share' : 'device.report.download'),
      run: shareReport,
      tone: 'main',
    },
  });
}

export function ReportRow() {
  const { t } = useTranslation();
  return (
    <MenuLink
      icon="flag-outline"
      title={t('device.report.title')}
      detail={t('device.report.detail')}
      onPress={askToReport}
    />
  );
}
