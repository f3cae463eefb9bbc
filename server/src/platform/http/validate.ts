/// <reference lib="es2024.string" />
import { isErrorCode } from '@csf/contract/errors';
import type { z } from 'zod';
import { AppError } from '../errors';

const MAX_DEPTH = 8;

// PostgreSQL cannot store NUL, and a lone surrogate does not survive UTF-8.
function isUnstorable(text: string): boolean {
  return text.includes('\0') || !text.isWellFormed();
}

function checkStructure(value: unknown, path: string[]): void {
  if (typeof value === 'string' && isUnstorable(value)) {
    throw new AppError('input_bad_character', { field: path.join('.').slice(0, 100) });
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_DEPTH) throw new AppError('input_too_deep', { limit: MAX_DEPTH });
  for (const [name, child] of Object.entries(value)) checkStructure(child, [...path, name]);
}

function refusalOf(issue: z.core.$ZodIssue): AppError {
  // Of a union's branches, the one that got as far as a named problem is the one that was meant.
  const branches = issue.code === 'invalid_union' ? issue.errors.flat() : [];
  const named = branches.find((branch) => isErrorCode(branch.message));
  if (named) return refusalOf({ ...named, path: [...issue.path, ...named.path] });

  const field = issue.path.join('.').slice(0, 100) || undefined;
  if (isErrorCode(issue.message)) return new AppError(issue.message, { field });
  if (issue.code === 'too_big')
    return new AppError('input_too_large', { field, limit: Number(issue.maximum) });
  const isMissing = issue.code !== 'custom' && issue.input === undefined;
  return new AppError(isMissing ? 'input_missing' : 'invalid_input', { field });
}

export function validate(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  checkStructure(value, []);
  const result = schema.safeParse(value ?? {}, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw issue ? refusalOf(issue) : new AppError('invalid_input');
}
