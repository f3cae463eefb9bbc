import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

type Language = 'ko' | 'en';

export interface PhoneView {
  language: Language;
  say(ko: string, en: string): string;
  /** A link or a form's action that keeps the number, the language and the secret. */
  link(path: string, query?: Record<string, string>): string;
}

const viewQuery = z.object({
  phone: z.string().optional(),
  lang: z.enum(['ko', 'en']).optional().catch(undefined),
  secret: z.string().optional(),
});

/** After a form's post, `reply.redirect(viewOf(request).link('/phone'), 303)` leads back. */
export function viewOf(request: FastifyRequest): PhoneView {
  const { phone, lang, secret } = viewQuery.parse(request.query);
  const language = lang ?? (request.headers['accept-language']?.startsWith('en') ? 'en' : 'ko');
  return {
    language,
    say: (ko, en) => (language === 'ko' ? ko : en),
    link(path, query) {
      const kept = { ...(phone && { phone }), lang: language, ...(secret && { secret }) };
      return `${path}?${new URLSearchParams({ ...kept, ...query }).toString()}`;
    },
  };
}
