import type { Context } from '../context';
import { operatorSettings } from '../settings';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // React Native for Web and styled-components write their styles at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** There is no opener policy, because a bank's sign-in window must be able to answer the app. */
export function securityHeaders(context: Context): Record<string, string> {
  const isHttps = context.read(operatorSettings).PUBLIC_URL.startsWith('https:');
  return {
    'content-security-policy': CONTENT_SECURITY_POLICY,
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    ...(isHttps && { 'strict-transport-security': 'max-age=31536000; includeSubDomains' }),
  };
}
