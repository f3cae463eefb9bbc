import { defineFeature } from '../../platform/feature';

export const rateCutFeature = defineFeature({});
