import type { Position } from '@bookstore/domain/geo';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { toast } from '@/ui/toast';

/** Hands a web page, an address or a phone number to the app that handles it. */
export function openExternally(url: string): void {
  Linking.openURL(url).catch(() => toast(i18n.t('common.noAppForLink')));
}

export function phoneLink(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

/** Only the destination is passed on: the maps app finds the start itself. */
export function showRoute({ lat, lng }: Position): void {
  openExternally(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  );
}
