import { defineFeature } from '../../platform/feature';

export const productsFeature = defineFeature({});
