import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { makeStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  /** What is being counted, for screen readers. */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min = 1, max, onChange }: Props): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();

  function change(to: number): void {
    onChange(to);
    // The count is a live region only in a browser.
    AccessibilityInfo.announceForAccessibility(String(to));
  }

  return (
    <Row role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => change(value - 1)}
      />
      <Text preset="label" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => change(value + 1)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: {
    alignSelf: 'flex-start',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 24 },
}));
