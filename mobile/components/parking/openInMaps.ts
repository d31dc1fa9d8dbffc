import type { Place } from '@tla/core';
import { Platform } from 'react-native';
import { openOutside } from '@/components/ui/openOutside';
import { i18n } from '@/lib/i18n';

/** The link carries coordinates only, so no text from a feed can alter it. */
export async function openInMaps({ lat, lon }: Place) {
  const at = `${lat},${lon}`;
  const link = Platform.select({
    ios: `maps://?daddr=${at}`,
    android: `geo:${at}?q=${at}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${at}`,
  });
  await openOutside(link, {
    title: i18n.t('pages.parking.noMapsTitle'),
    body: i18n.t('pages.parking.noMaps'),
  });
}
