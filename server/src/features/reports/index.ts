import { defineFeature } from '../../platform/feature';

export const reportsFeature = defineFeature({});
