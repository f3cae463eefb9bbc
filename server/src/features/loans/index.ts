import { defineFeature } from '../../platform/feature';

export const loansFeature = defineFeature({});
