import { useState, type ReactNode } from 'react';

import { lazyScreen, type ScreenProps } from '@/navigation/route';

import type { ReaderScreen } from './ReaderScreen';

let loaded: typeof ReaderScreen | undefined;

export async function loadReaderScreen(): Promise<typeof ReaderScreen> {
  return (loaded = (await import('./ReaderScreen')).ReaderScreen);
}

const OnDemand = lazyScreen(loadReaderScreen);

/** Skips Suspense once the code is here: React holds a fallback for 300 ms, longer than a book takes to open. */
export function LazyReaderScreen(props: ScreenProps<{ bookId: string; sample?: boolean }>): ReactNode {
  const [Shown] = useState(() => loaded ?? OnDemand);
  return <Shown {...props} />;
}
