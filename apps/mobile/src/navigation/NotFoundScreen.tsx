import type { ReactNode } from 'react';

import { ApiError } from '@/api/error';
import { ErrorState } from '@/ui/ErrorState';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ErrorState error={new ApiError('not_found')} />
    </Screen>
  );
}
