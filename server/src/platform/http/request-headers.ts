import { type Language, LANGUAGES } from '@csf/contract/language';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export function languageOf({ headers }: Pick<FastifyRequest, 'headers'>): Language {
  return new Negotiator({ headers }).language([...LANGUAGES]) === 'en' ? 'en' : 'ko';
}

export function bearerTokenOf({ headers }: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}
