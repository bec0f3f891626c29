import type { Command } from '@commander-js/extra-typings';

export function addCoversCommands(_program: Command): void {}
