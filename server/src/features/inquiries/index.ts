import { defineFeature } from '../../platform/feature';

export const inquiriesFeature = defineFeature({});
