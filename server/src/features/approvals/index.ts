import { defineFeature } from '../../platform/feature';

export const approvalsFeature = defineFeature({});
