import { useEffect, useRef, type ReactNode } from 'react';

import { useTheme } from '@/theme/theme';
import { TARGET } from '@/theme/tokens';

import type { SliderProps } from './slider-props';

/** The browser's own control, since the library's web slider takes no keyboard. */
export function Slider({ label, value, valueText, inverted, onSlide, onRelease }: SliderProps): ReactNode {
  const { colors, isDark } = useTheme();
  const input = useRef<HTMLInputElement>(null);

  // React's onChange is the DOM's `input`. Only the DOM's own `change` waits for the release.
  useEffect(() => {
    const element = input.current;
    const release = (): void => onRelease(Number(element?.value));
    element?.addEventListener('change', release);
    return () => element?.removeEventListener('change', release);
  }, [onRelease]);

  return (
    <input
      ref={input}
      type="range"
      min={0}
      max={1}
      step={0.005}
      dir={inverted ? 'rtl' : 'ltr'}
      value={value}
      aria-label={label}
      aria-valuetext={valueText}
      onChange={({ target }) => onSlide(target.valueAsNumber)}
      style={{
        flex: 1,
        minWidth: 0,
        height: TARGET,
        margin: 0,
        accentColor: colors.accent,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
