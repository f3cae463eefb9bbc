import { z } from 'zod';
import { OperatorError } from './errors';

export type Environment = Record<string, string | undefined>;

/** Settings that belong together. Each key is the name of an environment variable. */
export type SettingsGroup<Values = unknown> = z.ZodType<Values>;

export function defineSettings<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.object(shape);
}

export function wholeNumber(fallback: number, minimum = 1): z.ZodType<number> {
  return z.coerce.number().int().min(minimum).default(fallback);
}

function withoutBlanks(environment: Environment): Environment {
  const trimmed = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  return Object.fromEntries(trimmed.filter(([, value]) => value));
}

export function readSettings<Values>(
  group: SettingsGroup<Values>,
  environment: Environment,
): Values {
  return group.parse(withoutBlanks(environment));
}

/** Names every missing or wrong setting at once, and never repeats a value. */
export function checkSettings(groups: readonly SettingsGroup[], environment: Environment): void {
  const given = withoutBlanks(environment);
  const problems = groups
    .flatMap((group) => group.safeParse(given).error?.issues ?? [])
    .map(({ path, message }) => {
      const name = String(path[0] ?? 'Settings');
      return path.length > 0 && !(name in given) ? `${name} is missing` : `${name}: ${message}`;
    });
  if (problems.length > 0) {
    throw new OperatorError(['Check these settings:', ...new Set(problems)].join('\n  '));
  }
}
