import { DEMO_DOCUMENTS_FOLDER } from '../../platform/assets';
import { defineFeature } from '../../platform/feature';
import { documentSettings, readDocument } from './documents';
import { describeService } from './describe';

export const configFeature = defineFeature({
  routes: {
    'GET /config': ({ context }) => describeService(context),
    'GET /documents/:name': ({ context, language }, { params }) => ({
      text: readDocument(context, params.name, language),
    }),
  },
  // Terms are agreed at sign-up, which only a server with `identity` has.
  settingsWith: { identity: [documentSettings] },
  demoSettings: () => ({ DOCUMENTS_DIR: DEMO_DOCUMENTS_FOLDER }),
});
