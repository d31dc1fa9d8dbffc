import { alertKindSchema, unitsSchema, vehicleSchema, type AlertKind } from '@tla/core';
import { useTranslation } from 'react-i18next';
import { ALERT_ICONS } from '@/constants/markers';
import { askToClearData, setBackgroundGuidance } from '@/components/settings/actions';
import { MenuChoice, MenuGroup, MenuLink, MenuSwitch } from '@/components/settings/Menu';
import { SensorRow } from '@/components/settings/SensorRow';
import { SpokenAdviceChoice } from '@/components/settings/SpokenAdviceChoice';
import { Page } from '@/components/ui/Page';
import { colors } from '@/constants/theme';
import { onPhone } from '@/lib/device/permissions';
import { useDrive } from '@/lib/drive/driveStore';
import { changeSettings, useSettings } from '@/lib/stores';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useSettings();
  const backgroundAllowed = useDrive((drive) => drive.backgroundAllowed);

  const flag = (name: 'tone' | 'voice' | 'keepAwake' | 'logTrips' | 'backgroundGuidance') => ({
    title: t(`pages.settings.${name}`),
    detail: t(`pages.settings.about.${name}`),
    value: settings[name],
    onChange: (value: boolean) => changeSettings({ [name]: value }),
  });
  const showKind = (kind: AlertKind, shown: boolean) => {
    const others = settings.alertKinds.filter((other) => other !== kind);
    changeSettings({ alertKinds: shown ? [...others, kind] : others });
  };

  return (
    <Page>
      <MenuGroup title={t('pages.settings.groups.sound')}>
        <MenuSwitch icon="bell-ring-outline" {...flag('tone')} />
        <MenuSwitch icon="account-voice" {...flag('voice')} />
      </MenuGroup>
      <MenuGroup title={t('pages.settings.groups.driving')}>
        <MenuChoice
          icon="car-outline"
          title={t('pages.settings.vehicle')}
          detail={t('pages.settings.about.vehicle')}
          options={vehicleSchema.options}
          labelOf={(vehicle) => t(`pages.settings.vehicles.${vehicle}`)}
          value={settings.vehicle}
          onChange={(vehicle) => changeSettings({ vehicle })}
        />
        <MenuChoice
          icon="speedometer"
          title={t('pages.settings.units')}
          options={unitsSchema.options}
          labelOf={(units) => t(`drive.units.${units}`)}
          value={settings.units}
          onChange={(units) => changeSettings({ units })}
        />
        <MenuSwitch icon="brightness-6" {...flag('keepAwake')} />
        {onPhone && (
          <MenuSwitch
            icon="layers-outline"
            {...flag('backgroundGuidance')}
            value={settings.backgroundGuidance && backgroundAllowed}
            onChange={setBackgroundGuidance}
          />
        )}
        <SpokenAdviceChoice />
        <SensorRow />
      </MenuGroup>
      <MenuGroup title={t('pages.settings.groups.alerts')}>
        {alertKindSchema.options.map((kind) => (
          <MenuSwitch
            key={kind}
            icon={ALERT_ICONS[kind]}
            title={t(`drive.alert.${kind}`)}
            value={settings.alertKinds.includes(kind)}
            onChange={(shown) => showKind(kind, shown)}
          />
        ))}
      </MenuGroup>
      <MenuGroup title={t('pages.settings.groups.data')}>
        <MenuSwitch icon="road-variant" {...flag('logTrips')} />
        <MenuLink
          icon="trash-can-outline"
          color={colors.error}
          title={t('pages.settings.clear')}
          onPress={askToClearData}
        />
      </MenuGroup>
    </Page>
  );
}
