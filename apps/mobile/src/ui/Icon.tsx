import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorRole } from '@/theme/theme';

interface Props {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
  filled?: boolean;
}

/** Decoration: the control around it carries the label. */
export const Icon = memo(function Icon({
  icon: Drawing,
  color = 'text',
  size = 22,
  filled,
}: Props): ReactNode {
  const ink = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Drawing size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={1.8} />
    </View>
  );
});
