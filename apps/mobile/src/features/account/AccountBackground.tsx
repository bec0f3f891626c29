import { getProfile, updateProfile } from '@bookstore/domain/api/account';
import { getMyReviews } from '@bookstore/domain/api/reviews';
import { locales } from '@bookstore/domain/locales';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { z } from 'zod';

import { api } from '@/api/client';
import { useApiQuery } from '@/api/queries';
import { recentSearches } from '@/features/search/recent';
import { useI18n } from '@/i18n/use-i18n';
import { useAccount } from '@/session/account';
import { useSignOutHook } from '@/session/sign-out';
import { stored, useStored } from '@/storage/stored';

import { forgetMyData } from './my-data';
import { watchLinks } from './sign-in/last-link';

const sentLocale = stored({
  scope: 'account',
  key: 'sent-locale',
  schema: z.enum(locales).nullable(),
  initial: null,
});

/** Tells the shop the app's language, for pushes and e-mails. As a query, it is tried again on reconnecting. */
export function AccountBackground(): ReactNode {
  const account = useAccount();
  const { locale } = useI18n();
  const isSent = useStored(sentLocale) === locale;

  useQuery({
    queryKey: [account?.id, 'send-locale', locale],
    enabled: account !== null && !isSent,
    staleTime: 0,
    async queryFn() {
      const profile = await api(updateProfile, { body: { locale } });
      sentLocale.set(profile.locale);
      return profile.locale;
    },
  });
  // What screens join in.
  useApiQuery(getProfile, {}, { persist: true });
  useApiQuery(getMyReviews, {}, { persist: true });

  useEffect(watchLinks, []);
  useSignOutHook({ wipe: forgetMyData });
  useSignOutHook({ wipe: () => recentSearches.set([]) });
  return null;
}
