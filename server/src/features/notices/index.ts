import { defineFeature } from '../../platform/feature';
import { dismissNotice } from './service';

export const noticesFeature = defineFeature({
  routes: { 'DELETE /notices/:id': (call, { params }) => dismissNotice(call, params.id) },
});
