import { Platform, Share } from 'react-native';

import { webLink } from '@/api/config';

/** Offers a link that opens in the app, or in the web app for someone without it. */
export async function shareLink({ title, path }: { title: string; path: string }): Promise<void> {
  const url = webLink(path);
  // Android's share sheet takes text only.
  await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` });
}
