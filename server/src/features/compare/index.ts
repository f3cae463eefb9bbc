import { defineFeature } from '../../platform/feature';

export const compareFeature = defineFeature({});
