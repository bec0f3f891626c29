import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a document to the share sheet, from which it can be saved to Files or sent. */
export async function saveJson(name: string, value: unknown): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(JSON.stringify(value, null, 2));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Our copy outlives the share sheet, since on Android the receiving app reads it later. */
export function forgetSavedJson(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
