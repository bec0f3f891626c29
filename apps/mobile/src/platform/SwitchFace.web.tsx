import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';

/** Drawn, since react-native-web's switch holds an input that the keyboard would stop on. */
export function SwitchFace({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
