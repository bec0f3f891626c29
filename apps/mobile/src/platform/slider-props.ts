export interface SliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  /** What a screen reader says for the value. */
  valueText: string;
  /** Runs from right to left. */
  inverted: boolean;
  onSlide: (value: number) => void;
  onRelease: (value: number) => void;
}
