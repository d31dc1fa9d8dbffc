import { useTranslation } from 'react-i18next';
import { onPhone } from '@/lib/device/permissions';
import { changeSettings, spokenAdviceSchema, useSettings } from '@/lib/stores/settings';
import { MenuChoice } from './Menu';

/** A browser gives no guidance off screen. */
const OPTIONS = spokenAdviceSchema.options.filter((when) => onPhone || when !== 'offScreen');

export function SpokenAdviceChoice() {
  const { t } = useTranslation();
  return (
    <MenuChoice
      icon="message-processing-outline"
      title={t('pages.settings.spokenAdvice')}
      detail={t('pages.settings.about.spokenAdvice')}
      options={OPTIONS}
      labelOf={(when) => t(`pages.settings.spokenWhen.${when}`)}
      value={useSettings((settings) => settings.spokenAdvice)}
      onChange={(spokenAdvice) => changeSettings({ spokenAdvice })}
    />
  );
}
