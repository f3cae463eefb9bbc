import { defineFeature } from '../../platform/feature';

export const accountsFeature = defineFeature({});
