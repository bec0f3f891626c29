import type { Command } from '@commander-js/extra-typings';

export function addCatalogueCommands(_program: Command): void {}
