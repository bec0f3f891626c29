import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';

import { Button } from './Button';
import { Chip, ChipRow } from './Chip';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
  hint?: string;
  /** Names the choice of none, which narrows nothing. */
  anyLabel: string;
  options: readonly { value: Value; label: string }[];
  chosen: readonly Value[];
  onChange: (chosen: Value[]) => void;
}

/** A choice of any number of options. Each takes effect at once. */
export function ManyChoiceSheet<Value>({
  hint,
  anyLabel,
  options,
  chosen,
  onChange,
  ...sheet
}: Props<Value>): ReactNode {
  const { t } = useI18n();
  const toggle = (value: Value): void =>
    onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);

  return (
    <Sheet {...sheet} footer={<Button label={t('common.done')} onPress={sheet.onClose} />}>
      {!!hint && <Text color="muted">{hint}</Text>}
      <ChipRow wrap>
        <Chip label={anyLabel} selected={chosen.length === 0} onPress={() => onChange([])} />
        {options.map(({ value, label }) => (
          <Chip key={label} label={label} selected={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </ChipRow>
    </Sheet>
  );
}
