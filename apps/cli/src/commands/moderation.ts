import type { Command } from '@commander-js/extra-typings';

export function addModerationCommands(_program: Command): void {}
