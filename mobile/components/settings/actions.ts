import { showPrompt } from '@/components/ui/ConfirmDialog';
import { askForBackground, openSystemSettings } from '@/lib/device/permissions';
import { i18n } from '@/lib/i18n';
import { changeSettings } from '@/lib/stores';
import { clearData } from '@/lib/stores/clearData';

export async function setBackgroundGuidance(wanted: boolean) {
  if (!wanted) return changeSettings({ backgroundGuidance: false });
  if (await askForBackground()) return;
  showPrompt({
    title: i18n.t('pages.settings.backgroundGuidance'),
    body: i18n.t('pages.settings.backgroundRefused'),
    action: { label: i18n.t('pages.settings.openSettings'), run: openSystemSettings, tone: 'main' },
  });
}

const reportFailure = () =>
  showPrompt({
    title: i18n.t('pages.settings.clearFailedTitle'),
    body: i18n.t('pages.settings.clearFailed'),
  });

export const askToClearData = () =>
  showPrompt({
    title: i18n.t('pages.settings.clearTitle'),
    body: i18n.t('pages.settings.clearBody'),
    action: { label: i18n.t('pages.settings.clear'), run: () => clearData().catch(reportFailure) },
  });
