import { runTeardownTasks } from './teardown';

afterAll(runTeardownTasks);
