import { ValueError } from '@bookstore/feeds/problems';
import { InvalidArgumentError } from '@commander-js/extra-typings';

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
