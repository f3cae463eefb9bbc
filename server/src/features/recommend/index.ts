import { defineFeature } from '../../platform/feature';
import { recommendCards } from './service';

export const recommendFeature = defineFeature({
  routes: { 'GET /cards/recommend': (call) => recommendCards(call) },
});
