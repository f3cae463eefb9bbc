// A small script of its own in the browser build, which runs while the app's are still loading.
// To the app it is like another tab: the app finds the new tokens, or waits for their lock.
import { baseUrl } from '@/services/http/base-url';
import { createRenewal } from '@/services/http/renewal';
import { tokenStore } from '@/services/storage/tokens';

// No failure is shown from here, so the language does not matter.
void createRenewal({ baseUrl, tokens: tokenStore, language: () => 'ko' }).readFresh();
