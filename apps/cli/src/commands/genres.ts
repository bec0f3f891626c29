import { genres, type Genre } from '@bookstore/domain/genres';
import { listGenres, mapSubject, unmappedSubjects } from '@bookstore/staff/catalogue/subjects';
import { InvalidArgumentError, type Command } from '@commander-js/extra-typings';

import { listCommand, staffCommand, type StaffOptions } from '../staff-command';
import { withShop } from '../target-shop';
import { eachOf, limitOption } from '../terminal/arguments';
import { print, table } from '../terminal/output';

const HELP = `
Examples:
  bookstore genres unmapped
  bookstore genres map "Põnevik" crime
  bookstore genres map thema:FFH crime historical-fiction
  bookstore genres unmap "Põnevik"`;

function parseGenre(text: string): Genre {
  const genre = genres.find((known) => known === text);
  if (!genre) throw new InvalidArgumentError(`The genres are: ${genres.join(', ')}.`);
  return genre;
}

async function remap(subject: string, chosen: Genre[], options: StaffOptions): Promise<void> {
  const result = await withShop(options, ({ db }) => mapSubject(db, subject, chosen));
  print(
    options,
    { subject, genres: result },
    () => `"${subject}" now leads to ${result.join(', ') || 'no genre'}.`,
  );
}

export function addGenreCommands(program: Command): void {
  const group = program
    .command('genres')
    .description('map suppliers’ subjects onto the shop’s genres')
    .addHelpText('afterAll', HELP);

  listCommand(group, 'list the genres, and how many books each has').action(async (options) => {
    print(options, await withShop(options, ({ db }) => listGenres(db)), (rows) =>
      table(rows, {
        Genre: (row) => row.genre,
        Estonian: (row) => row.et,
        English: (row) => row.en,
        Russian: (row) => row.ru,
        Books: (row) => row.books,
      }),
    );
  });

  staffCommand(group, 'unmapped', 'list the commonest subjects that lead to no genre')
    .addOption(limitOption(30))
    .action(async (options) => {
      print(options, await withShop(options, ({ db }) => unmappedSubjects(db, options.limit)), (rows) =>
        table(rows, { Subject: (row) => row.subject, Books: (row) => row.books }),
      );
    });

  staffCommand(group, 'map', 'set the genres of a subject, for every book that has it')
    .argument('<subject>', 'as suppliers write it, or a code such as thema:FF or bisac:FIC022')
    .argument('<genres...>', 'as "genres list" shows them', eachOf(parseGenre))
    .action(remap);

  staffCommand(group, 'unmap', 'remove a subject’s own genres')
    .argument('<subject>', 'as it was mapped')
    .action((subject, options) => remap(subject, [], options));
}
