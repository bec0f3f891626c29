/** Downloads a document. */
export function saveJson(name: string, value: unknown): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([JSON.stringify(value, null, 2)], { type: 'application/json' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** The browser keeps no copy of ours. */
export function forgetSavedJson(_name: string): void {}
