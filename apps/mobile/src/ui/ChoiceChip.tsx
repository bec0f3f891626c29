import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from './Chip';
import { RadioChips } from './RadioChips';
import { Sheet } from './Sheet';

interface SheetChipProps {
  title: string;
  /** What is chosen, when anything is. It takes the title's place on the chip. */
  summary: string | undefined;
  icon?: LucideIcon;
  children: (close: () => void) => ReactNode;
}

export function SheetChip({ title, summary, icon, children }: SheetChipProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  function show(): void {
    Keyboard.dismiss();
    setOpen(true);
  }
  return (
    <>
      <Chip
        role="button"
        icon={icon}
        label={summary ?? title}
        selected={summary !== undefined}
        onPress={show}
      />
      <Sheet open={isOpen} title={title} onClose={close}>
        {children(close)}
      </Sheet>
    </>
  );
}

interface Props<Value> extends Pick<SheetChipProps, 'title' | 'icon'> {
  /** Names the choice of nothing in particular. */
  anyLabel: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a choice of one. */
export function ChoiceChip<Value>({ anyLabel, options, value, onChange, ...chip }: Props<Value>): ReactNode {
  return (
    <SheetChip {...chip} summary={options.find((option) => option.value === value)?.label}>
      {(close) => (
        <RadioChips
          label={chip.title}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          value={value}
          onChange={(chosen) => {
            onChange(chosen);
            close();
          }}
        />
      )}
    </SheetChip>
  );
}
