import type { Route } from './http/route';
import type { Job } from './jobs/job';

/** What each folder in `features/` offers. */
export interface Feature {
  routes: Route[];
  jobs?: Job[];
  /** Its routes are never shed under load. */
  isEssential?: boolean;
}
