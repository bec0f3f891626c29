import type { ReactNode } from 'react';

import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';

import { Column } from './layout';

export function Quote({ children }: { children: ReactNode }): ReactNode {
  const borderLeftColor = useTheme().colors.accent;
  return (
    <Column gap="md" style={{ paddingLeft: space.lg, borderLeftWidth: 2, borderLeftColor }}>
      {children}
    </Column>
  );
}
