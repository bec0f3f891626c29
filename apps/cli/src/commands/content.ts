import type { Command } from '@commander-js/extra-typings';

export function addContentCommands(_program: Command): void {}
