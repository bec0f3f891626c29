import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

import { Column } from './layout';

interface Props {
  width?: DimensionValue;
  height?: number;
  round?: keyof typeof radius;
}

/** Holds the place of something that is loading. */
export function Skeleton({ width = '100%', height = 16, round = 'sm' }: Props): ReactNode {
  return (
    <View style={{ width, height, borderRadius: radius[round], backgroundColor: useTheme().colors.sunken }} />
  );
}

/** Groups skeletons, and tells a screen reader what they mean. */
export function Loading({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label={useI18n().t('common.loading')} gap="lg">
      {children}
    </Column>
  );
}

export function TextSkeleton(): ReactNode {
  return (
    <Loading>
      <Skeleton width="60%" height={24} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="80%" />
    </Loading>
  );
}
