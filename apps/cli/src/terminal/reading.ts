import { ValueError } from '@bookstore/feeds/problems';
import type { ReadOptions } from '@bookstore/feeds/source';
import { InvalidArgumentError, Option } from '@commander-js/extra-typings';

import { warn } from './output';

/** Reads an argument the way a file's cell is read. */
export function readAs<Value>(read: (text: string) => Value): (text: string) => Value {
  return (text) => {
    try {
      return read(text);
    } catch (error) {
      throw error instanceof ValueError ? new InvalidArgumentError(`It ${error.message}`) : error;
    }
  };
}

export const encodingOption = (): Option<'--encoding <name>'> =>
  new Option('--encoding <name>', 'the code page of a file that is not Unicode, such as windows-1257');

/** How a command reads a file: in the code page given, and saying what it leaves unread. */
export const reading = ({ encoding }: { encoding?: string }): ReadOptions => ({ encoding, onNote: warn });
