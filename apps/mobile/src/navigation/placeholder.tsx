import type { ReactNode } from 'react';

import { Screen } from '@/ui/Screen';

import type { ScreenProps } from './route';

export function placeholder<Params = undefined>(title: string): (props: ScreenProps<Params>) => ReactNode {
  return () => <Screen title={title} />;
}
