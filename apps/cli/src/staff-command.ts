import { Command } from '@commander-js/extra-typings';

export type StaffOptions = {
  data?: string;
  json?: true;
};

/** Adds a command that takes `--data` and `--json`. Chain its arguments, options and action on the result. */
export function staffCommand(parent: Command, name: string, summary: string): Command<[], StaffOptions> {
  return parent
    .command(name)
    .description(summary)
    .option('--data <dir>', "a sandbox's data folder, running or stopped (otherwise DATABASE_URL)")
    .option('--json', 'print the result as JSON');
}

/** Adds a group's `list`, which also runs when the group is named alone. */
export function listCommand(group: Command, summary: string): Command<[], StaffOptions> {
  const list = staffCommand(new Command().copyInheritedSettings(group), 'list', `${summary} (the default)`);
  group.addCommand(list, { isDefault: true });
  // A command that is mistyped, or comes after an option, arrives here as an argument.
  return list.allowExcessArguments().hook('preAction', ({ args: [stray] }) => {
    if (group.commands.some((known) => known.name() === stray))
      list.error(`error: put the options after '${stray}'`);
    if (stray) list.error(`error: unknown command '${stray}'; see "bookstore ${group.name()} --help"`);
  });
}
