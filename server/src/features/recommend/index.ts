import { defineFeature } from '../../platform/feature';

export const recommendFeature = defineFeature({});
