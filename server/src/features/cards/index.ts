import { defineFeature } from '../../platform/feature';

export const cardsFeature = defineFeature({});
