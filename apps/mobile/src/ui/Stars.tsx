import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import type { ColorRole } from '@/theme/theme';
import { space } from '@/theme/tokens';

import { Icon } from './Icon';
import { Row } from './layout';
import { Touchable } from './Touchable';

const STARS = [1, 2, 3, 4, 5];

/** A rating, with the last star filled in part. */
export function Stars({ value, size = 16 }: { value: number; size?: number }): ReactNode {
  const { t, number } = useI18n();
  const row = (color: ColorRole): ReactNode => (
    <Row style={{ width: size * STARS.length }}>
      {STARS.map((star) => (
        <Icon key={star} icon={Star} size={size} color={color} filled />
      ))}
    </Row>
  );

  return (
    <View accessible role="img" aria-label={t('common.rating', { rating: number(value, value % 1 ? 1 : 0) })}>
      {row('line')}
      <View style={{ position: 'absolute', width: size * value, overflow: 'hidden' }}>{row('star')}</View>
    </View>
  );
}

interface InputProps {
  label: string;
  value: number;
  onChange: (stars: number) => void;
}

export function StarInput({ label, value, onChange }: InputProps): ReactNode {
  const { t } = useI18n();
  return (
    <Row role="radiogroup" aria-label={label}>
      {STARS.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === value}
          aria-label={t('common.stars', { count: star })}
          onPress={() => onChange(star)}
          style={{ padding: space.sm }}
        >
          <Icon icon={Star} size={34} color={star <= value ? 'star' : 'outline'} filled={star <= value} />
        </Touchable>
      ))}
    </Row>
  );
}
