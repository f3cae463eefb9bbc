import { lateModule } from '@/utils/late-module';

// Everything past Welcome and Home is one script: Metro would load up front what several share.
export const { useValue: useScreens, fetch: fetchScreens } = lateModule(
  async () => (await import('./all-screens')).allScreens,
);
