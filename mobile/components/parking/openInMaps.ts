import type { Place } from '@tla/core';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showPrompt } from '@/components/ui/ConfirmDialog';
import { i18n } from '@/lib/i18n';

/** The link carries coordinates only, so no text from a feed can alter it. */
export async function openInMaps({ lat, lon }: Place) {
  const at = `${lat},${lon}`;
  const link = Platform.select({
    ios: `maps://?daddr=${at}`,
    android: `geo:${at}?q=${at}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${at}`,
  });
  // expo-linking would replace the page, and guidance with it.
  if (Platform.OS === 'web') return void window.open(link, '_blank', 'noopener,noreferrer');
  await openURL(link).catch(() =>
    showPrompt({
      title: i18n.t('pages.parking.noMapsTitle'),
      body: i18n.t('pages.parking.noMaps'),
    }),
  );
}
