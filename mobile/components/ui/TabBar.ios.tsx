import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { useTranslation } from 'react-i18next';
import { colors } from '@/constants/theme';
import { useStorageTrouble } from '@/lib/storage/database';
import { TABS } from './tabs';

export function TabBar({ hidden }: { hidden: boolean }) {
  const { t } = useTranslation();
  const trouble = useStorageTrouble();
  return (
    <NativeTabs
      hidden={hidden}
      backgroundColor={colors.bar}
      tintColor={colors.accent}
      iconColor={{ default: colors.muted, selected: colors.accent }}
    >
      {TABS.map(({ name, symbol }) => (
        <NativeTabs.Trigger key={name} name={`(${name})`} disableTransparentOnScrollEdge>
          <NativeTabs.Trigger.Icon sf={symbol} />
          <NativeTabs.Trigger.Label>{t(`pages.tabs.${name}`)}</NativeTabs.Trigger.Label>
          {name === 'more' && trouble && <NativeTabs.Trigger.Badge>!</NativeTabs.Trigger.Badge>}
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
