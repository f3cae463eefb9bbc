import { defineFeature } from '../../platform/feature';

export const raiseFeature = defineFeature({});
