import type { Connectivity } from './connectivity';
import type { AppDependencies } from './dependencies';

/** The first argument of every service: the entry point's dependencies and the online state. */
export interface ServiceContext extends AppDependencies {
  connectivity: Connectivity;
}
