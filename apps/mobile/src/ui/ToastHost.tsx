import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { useI18n } from '@/i18n/use-i18n';
import { makeStyles } from '@/theme/theme';
import { radius, space, TARGET } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { onEscape } from './keyboard';
import { Row } from './layout';
import { Text } from './Text';
import { dismissToast, useToast, type Toast } from './toast';
import { Touchable } from './Touchable';
import { useIsLargeText } from './use-is-large-text';

/** A longer label gets a line of its own, or a narrow phone would have no room for the text. */
const SHORT_LABEL = 11;

// A sheet covers its screen, so the host that came last shows the toast.
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

function Message({ toast: { text, action, borrowFocus } }: { toast: Toast }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const actionId = useId();
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || (!!action && action.label.length > SHORT_LABEL);
  useEffect(() => borrowFocus?.(actionId), [borrowFocus, actionId]);

  return (
    <View role="alert" style={[styles.toast, isStacked && styles.stacked]} {...onEscape(dismissToast)}>
      <Text preset="caption" color="background" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Row justify="space-between" style={styles.buttons}>
          <Touchable
            id={actionId}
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
          <IconButton icon={X} color="background" label={t('common.hideMessage')} onPress={dismissToast} />
        </Row>
      )}
    </View>
  );
}

/** Shows the current toast at the bottom of its parent. Screens and sheets have one already. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const id = useId();
  const isOnTop = useHosts(({ ids }) => ids.at(-1) === id);
  const { current } = useToast();

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!current || !isOnTop) return null;
  return (
    <View style={styles.host}>
      <Message toast={current} />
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
  buttons: { paddingRight: space.xs },
  action: { flexShrink: 1, minHeight: TARGET, justifyContent: 'center', paddingHorizontal: space.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
