import * as Notifications from 'expo-notifications';
import { i18n } from '@/lib/i18n';

const CHANNEL = 'driving';

/** A notice replaces the last one of its topic. */
export type Topic = 'warning' | 'guidanceOff';

/** Does nothing on iOS. The channel is silent, since the app plays its own tone. */
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('device.channel'),
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
  });

export async function askForNotices() {
  // Android 13 puts its question only once a channel exists.
  await openChannel();
  await Notifications.requestPermissionsAsync();
}

export function showNotice(topic: Topic, title: string, body: string | null) {
  Notifications.scheduleNotificationAsync({
    identifier: topic,
    // Time-sensitive notices pass the iPhone's Driving Focus.
    content: { title, body, interruptionLevel: 'timeSensitive' },
    trigger: { channelId: CHANNEL },
  }).catch(console.warn);
}

export function dismissNotice(topic: Topic) {
  Notifications.dismissNotificationAsync(topic).catch(console.warn);
}
