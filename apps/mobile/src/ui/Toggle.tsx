import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SwitchFace } from '@/platform/SwitchFace';

import { ListRow } from './ListRow';

interface Props {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that a thumb cannot miss it and a screen reader stops on it once. */
export function Toggle({ label, value, onChange, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      title={label}
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none', opacity: row.disabled ? 0.4 : 1 }}>
          <SwitchFace isOn={value} />
        </View>
      }
    />
  );
}
