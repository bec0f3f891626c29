import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'saved');

/** Hands a document to the share sheet, from which it can be saved to Files or sent. */
export async function saveJson(name: string, value: unknown): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(JSON.stringify(value, null, 2));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Our copies outlive the share sheet, since on Android the receiving app reads them later. */
export function forgetSavedJson(): void {
  if (folder().exists) folder().delete();
}
