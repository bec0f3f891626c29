import { InvalidArgumentError } from '@commander-js/extra-typings';

/** A parser for an option or argument that must be a whole number within bounds. */
export function wholeNumber(least: number, most: number): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
  };
}

export const parsePort = wholeNumber(0, 65_535);
