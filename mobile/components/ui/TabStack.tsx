import { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { pages } from '@/lib/i18n/strings/pages';
import { stackOptions } from './navigation';

interface Props extends Pick<ComponentProps<typeof Stack>, 'screenLayout'> {
  screens: (keyof typeof pages.en.titles)[];
}

/** A tab's stack. Each screen is named by its route, and the first is the tab's own. */
export function TabStack({ screens, screenLayout }: Props) {
  const { t } = useTranslation();
  return (
    <Stack screenOptions={stackOptions} screenLayout={screenLayout}>
      {screens.map((name) => (
        <Stack.Screen key={name} name={name} options={{ title: t(`pages.titles.${name}`) }} />
      ))}
    </Stack>
  );
}
