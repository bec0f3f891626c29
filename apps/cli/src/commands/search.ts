import type { Command } from '@commander-js/extra-typings';

export function addSearchCommands(_program: Command): void {}
