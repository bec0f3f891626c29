import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { makeStyles } from '@/theme/theme';
import { radius, space, type Space } from '@/theme/tokens';

import { Column } from './layout';

interface Props {
  children: ReactNode;
  gap?: Space;
  /** For list rows, which bring their own space above and below. */
  rows?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, rows, gap = rows ? 'none' : 'md', style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={gap} style={[styles.card, !rows && styles.padded, style]}>
      {children}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  padded: { paddingVertical: space.lg },
}));
