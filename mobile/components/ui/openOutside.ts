import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showPrompt } from './ConfirmDialog';

/** Opens a link in another app or tab, and shows `refusal` if none takes it. */
export async function openOutside(link: string, refusal: { title: string; body: string }) {
  // expo-linking would replace the page, and guidance with it.
  if (Platform.OS === 'web') return void window.open(link, '_blank', 'noopener,noreferrer');
  await openURL(link).catch(() => showPrompt(refusal));
}
