import { defineFeature } from '../../platform/feature';

export const linksFeature = defineFeature({});
