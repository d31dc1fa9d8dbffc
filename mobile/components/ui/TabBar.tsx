import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, typography } from '@/constants/theme';
import { useStorageTrouble } from '@/lib/storage/database';
import { Icon } from './Icon';
import { TABS } from './tabs';

const BAR_HEIGHT = 56;

export function TabBar({ hidden }: { hidden: boolean }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const trouble = useStorageTrouble();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.screen },
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: typography.caption,
        tabBarBadgeStyle: { backgroundColor: colors.error, color: colors.onAccent },
        tabBarStyle: {
          display: hidden ? 'none' : 'flex',
          height: BAR_HEIGHT + bottom,
          backgroundColor: colors.bar,
          borderTopColor: colors.hairline,
        },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={`(${name})`}
          options={{
            title: t(`pages.tabs.${name}`),
            tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
            tabBarBadge: name === 'more' && trouble ? '!' : undefined,
          }}
        />
      ))}
    </Tabs>
  );
}
