import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/theme/theme';
import { radius, space, TARGET } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among two to four short options. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text preset="captionStrong" color={isChosen ? 'text' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md - space.xxs,
  },
  chosen: {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
}));
