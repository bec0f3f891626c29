import { webLink } from '@/api/config';
import { i18n } from '@/i18n/i18n';
import { toast } from '@/ui/toast';

export async function shareLink({ title, path }: { title: string; path: string }): Promise<void> {
  const url = webLink(path);
  try {
    // Most desktop browsers have no share sheet.
    if (typeof navigator.share === 'function') return await navigator.share({ title, url });
    await navigator.clipboard.writeText(url);
    toast(i18n.t('common.linkCopied'));
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) toast(i18n.t('common.copyLinkYourself', { url }));
  }
}
