import { defineFeature } from '../../platform/feature';
import { recommendCards } from './recommend';

export const recommendFeature = defineFeature({
  routes: { 'GET /cards/recommend': (call) => recommendCards(call) },
});
