import { defineFeature } from '../../platform/feature';
import { exportMember } from './archive';

export const exportFeature = defineFeature({
  routes: { 'GET /export': (call) => exportMember(call) },
});
