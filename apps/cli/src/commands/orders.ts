import type { Command } from '@commander-js/extra-typings';

export function addOrdersCommands(_program: Command): void {}
