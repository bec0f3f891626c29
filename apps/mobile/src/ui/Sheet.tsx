import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/i18n/use-i18n';
import { useFocusReturn } from '@/platform/focus-return';
import { makeStyles } from '@/theme/theme';
import { GUTTER, radius, space } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Inset, Row } from './layout';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useReducedMotion } from './use-reduced-motion';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  /** Turn it off for a sheet that holds a list. The sheet then takes its full height. */
  scroll?: boolean;
  /** Leaves the screen behind undimmed, for settings whose effect should be seen. */
  clear?: boolean;
  children: ReactNode;
}

const RISE = 80;
/** In a window at least this large, the bottom edge is far from both the eye and the hand. */
const ROOMY = { width: 700, height: 600 };

/** In a browser a pressable can be focused, and the dialog would hand it the keyboard first. */
function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return Platform.OS === 'web' ? (
    <div onClick={onPress} style={{ position: 'absolute', inset: 0 }} />
  ) : (
    <Pressable aria-hidden accessible={false} style={StyleSheet.absoluteFill} onPress={onPress} />
  );
}

function Panel({ onClose, title, footer, scroll = true, clear, children }: Props): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCentred = !clear && width >= ROOMY.width && height >= ROOMY.height;
  const isStill = useReducedMotion();
  useFocusReturn();
  const [translateY] = useState(() => new Animated.Value(isStill ? 0 : RISE));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.backdrop,
        !clear && styles.dimmed,
        isCentred && styles.centred,
        { paddingTop: top + space.xxl },
      ]}
    >
      <Backdrop onPress={onClose} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          !scroll && styles.tall,
          isCentred && styles.floating,
          { paddingBottom: isCentred ? 0 : bottom, transform: [{ translateY }] },
        ]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text preset="heading" heading={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {!!footer && (
          <Inset gap="sm" style={styles.footer}>
            {footer}
          </Inset>
        )}
        <ToastHost />
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A panel that rises over the screen. The backdrop, Back and Escape close it. */
export function Sheet(props: Props): ReactNode {
  return (
    props.open && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        aria-label={props.title}
        onRequestClose={props.onClose}
      >
        <Panel {...props} />
      </Modal>
    )
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  dimmed: { backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
    boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.14)',
  },
  tall: { flexGrow: 1 },
  centred: { justifyContent: 'center' },
  floating: {
    marginBottom: space.xxl,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  header: { paddingLeft: GUTTER, paddingRight: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  content: { gap: space.lg, paddingHorizontal: GUTTER, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.line },
}));
