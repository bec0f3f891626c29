import { exportMyData } from '@bookstore/domain/api/account';

import { api } from '@/api/client';
import { forgetSavedJson, saveJson } from '@/platform/save-json';

const FILE_NAME = 'my-data.json';

export async function downloadMyData(): Promise<void> {
  await saveJson(FILE_NAME, await api(exportMyData));
}

export function forgetMyData(): void {
  forgetSavedJson(FILE_NAME);
}
