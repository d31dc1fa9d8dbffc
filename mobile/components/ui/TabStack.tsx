import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { pages } from '@/lib/i18n/strings/pages';
import { stackOptions } from './navigation';

/** A tab's stack. Each screen is named by its route, and the first is the tab's own. */
export function TabStack({ screens }: { screens: (keyof typeof pages.en.titles)[] }) {
  const { t } = useTranslation();
  return (
    <Stack screenOptions={stackOptions}>
      {screens.map((name) => (
        <Stack.Screen key={name} name={name} options={{ title: t(`pages.titles.${name}`) }} />
      ))}
    </Stack>
  );
}
