import type { Command } from '@commander-js/extra-typings';

import { staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { printFolderReport } from '../terminal/folder-report';
import { withProgress } from '../terminal/progress';

const HELP = `
Each file's name holds its book's ISBN, as in 9789949000005.jpg or Kevade_978-9949-00-000-5.png.
If it is stopped, run it again: pictures that are already there are passed over.

Example:
  bookstore covers upload ./new-covers`;

export function addCoverCommands(program: Command): void {
  const group = program.command('covers').description('upload book covers');
  staffCommand(group, 'upload', 'upload a folder of covers to Cloud Storage, with thumbnails')
    .argument('<folder>', 'JPEG, PNG, WebP, AVIF or TIFF files, in subfolders too')
    .addHelpText('after', HELP)
    .action(async (folder, options) => {
      const { uploadCovers } = await import('@bookstore/staff/covers/upload');
      const report = await withShop(options, ({ db, vendors }) =>
        withProgress((progress) =>
          uploadCovers(db, vendors.storage, folder, (done, total) =>
            progress(`Cover ${done} of ${total}`, done / total),
          ),
        ),
      );
      printFolderReport(options, report);
    });
}
