import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outbox = () => new Directory(Paths.cache, 'outbox');

/** Not done as the sheet closes, since on Android the chosen app reads the file after that. */
export async function deleteSharedFile() {
  if (outbox().exists) outbox().delete();
}

export async function shareFile(name: string, text: string) {
  await deleteSharedFile();
  const file = new File(outbox(), name);
  file.create({ intermediates: true });
  file.write(text);
  // Offered as text, it would be pasted into a message instead of attached.
  await shareAsync(file.uri, { mimeType: 'application/octet-stream' });
}
