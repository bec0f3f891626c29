import { vi } from 'vitest';

import { restartIsbns } from './books';

// Test files share a process, and none may depend on which ran before it.
restartIsbns();
vi.restoreAllMocks();
