import { PROVIDERS } from '@csf/contract/config/offering';
import { format } from 'prettier';
import { z } from 'zod';
import { metricsSettings } from '../src/cli/metrics-server';
import { serviceSettingsWith } from '../src/cli/service-settings';
import { databaseSettings } from '../src/platform/settings';
import type { SettingsGroup } from '../src/platform/settings-group';

const INTRODUCTION = `# Settings

Settings are environment variables; this table is generated from their schema. A process names every
missing or wrong one and does not start. A provider is there when its address is set, which must be
HTTPS unless it is on this machine. Its own settings are required only then.`;

function fieldsOf(groups: SettingsGroup[]): [string, z.ZodType][] {
  return groups.flatMap((group) =>
    group instanceof z.ZodObject ? Object.entries<z.ZodType>(group.shape) : [],
  );
}

function defaultOf(schema: z.ZodType): string {
  if (!schema.safeParse(undefined).success) return '**Required**';
  const hasDefault = schema instanceof z.ZodDefault || schema instanceof z.ZodPrefault;
  const shown = hasDefault ? String(schema.def.defaultValue) : '';
  return shown && `\`${shown}\``;
}

/** The text of docs/settings.md. */
export function settingsPage(): Promise<string> {
  const groups = [databaseSettings, ...serviceSettingsWith(PROVIDERS), metricsSettings];
  const fields = fieldsOf(groups);
  const described = new Map(fields.filter(([, schema]) => schema.description));
  const undescribed = fields.map(([name]) => name).filter((name) => !described.has(name));
  if (undescribed.length > 0) throw new Error(`Describe ${undescribed.join(', ')}`);

  const rows = [...described].map(
    ([name, schema]) => `| \`${name}\` | ${defaultOf(schema)} | ${schema.description} |`,
  );
  const table = ['| Name | Default | Meaning |', '| - | - | - |', ...rows].join('\n');
  return format(`${INTRODUCTION}\n\n${table}`, { parser: 'markdown' });
}
