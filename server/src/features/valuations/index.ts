import { defineFeature } from '../../platform/feature';

export const valuationsFeature = defineFeature({});
