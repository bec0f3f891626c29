import { useEffect, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { makeStyles } from '@/theme/theme';
import { radius, space, TARGET } from '@/theme/tokens';

import { Text } from './Text';
import { dismissToast, useToast } from './toast';
import { Touchable } from './Touchable';
import { useIsLargeText } from './use-is-large-text';

// A sheet covers its screen, so the host that came last shows the toast.
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Shows the current toast at the bottom of its parent. Screens and sheets have one already. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const id = useId();
  const isOnTop = useHosts(({ ids }) => ids.at(-1) === id);
  const { current } = useToast();
  const isLargeText = useIsLargeText();

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!current || !isOnTop) return null;
  const { text, action } = current;

  return (
    <View style={styles.host}>
      <View role="alert" style={[styles.toast, isLargeText && styles.stacked]}>
        <Text preset="caption" color="background" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text preset="label" color="background" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flexGrow: 1, padding: space.lg },
  action: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: space.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
