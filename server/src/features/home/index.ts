import { defineFeature } from '../../platform/feature';
import { homeSummary } from './summary';

export const homeFeature = defineFeature({
  routes: { 'GET /home': (call) => call.summarised(homeSummary) },
  preloadReply: 'GET /home',
});
