import { JobFormScreen } from './JobFormScreen';
import { JobScreen } from './JobScreen';
import { JobsScreen } from './JobsScreen';

export const jobsScreens = {
  Jobs: JobsScreen,
  Job: JobScreen,
  JobForm: JobFormScreen,
};
