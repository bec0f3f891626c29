import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';

import { lightTheme, useTheme } from '@/theme/theme';

import { ListRow } from './ListRow';

interface Props {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB = lightTheme.colors.surface;

export function Toggle({ label, detail, icon, value, onChange, disabled }: Props): ReactNode {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={12}
      trackColor={{ false: colors.outline, true: colors.accent }}
      thumbColor={THUMB}
      {...(Platform.OS === 'web' && { activeThumbColor: THUMB, style: { height: 24, width: 44 } })}
    />
  );
  return <ListRow title={label} detail={detail} icon={icon} trailing={control} />;
}
