import { defineFeature } from '../../platform/feature';

export const agentFeature = defineFeature({});
