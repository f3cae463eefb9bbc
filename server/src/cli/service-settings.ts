import { FEATURES } from '../all-features';
import { providerSettings } from '../platform/provider-settings';
import { coreSettings, operatorSettings } from '../platform/settings';
import { checkSettings, type Environment, type SettingsGroup } from '../platform/settings-group';

export const SERVICE_SETTINGS: readonly SettingsGroup[] = [
  coreSettings,
  operatorSettings,
  providerSettings,
  ...FEATURES.flatMap((feature) => feature.settings ?? []),
];

export function checkServiceSettings(environment: Environment, more: SettingsGroup[] = []): void {
  checkSettings([...more, ...SERVICE_SETTINGS], environment);
}
