import { defineFeature } from '../../platform/feature';
import { sendJob } from './send';

export const textsFeature = defineFeature({ jobs: [sendJob] });
