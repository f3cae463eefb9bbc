import { defineFeature } from '../../platform/feature';
import { homeOf } from './service';

export const homeFeature = defineFeature({
  routes: { 'GET /home': (call) => homeOf(call) },
  preloadSummaries: ['GET /home'],
});
