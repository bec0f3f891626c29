import UserRound from 'lucide-react-native/icons/user-round';
import { createElement, memo, Suspense, type ComponentType, type ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { useAccount } from '@/session/account';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { TextSkeleton } from '@/ui/Skeleton';

import { CrashBoundary } from './CrashBoundary';
import { withAccount } from './navigate';
import type { Route, ScreenProps } from './route';

const NO_PARAMS = {};

function SignInFirst(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen>
      <EmptyState
        icon={UserRound}
        title={t('states.signInTitle')}
        message={t('states.signInMessage')}
        action={{ label: t('common.signIn'), onPress: () => withAccount() }}
      />
    </Screen>
  );
}

const inScreen = (content: ReactNode): ReactNode => <Screen>{content}</Screen>;

/** What surrounds every screen: its sign-in rule, the wait for its code, and recovery from a crash. */
export const ScreenFrame = memo(function ScreenFrame({
  route,
  params = NO_PARAMS,
}: {
  route: Route;
  params?: object;
}): ReactNode {
  const account = useAccount();
  if (route.signIn && !account) return <SignInFirst />;
  const screen = route.getScreen() as ComponentType<ScreenProps<object>>;

  return (
    <CrashBoundary frame={inScreen}>
      <Suspense fallback={inScreen(<TextSkeleton />)}>{createElement(screen, { params })}</Suspense>
    </CrashBoundary>
  );
});
