import type { ProviderName } from '@csf/contract/config/offering';
import { FEATURES } from '../all-features';
import { providerSettings, providersIn } from '../platform/provider-settings';
import { coreSettings, operatorSettings } from '../platform/settings';
import { checkSettings, type Environment, type SettingsGroup } from '../platform/settings-group';

export function serviceSettingsWith(providers: readonly ProviderName[]): SettingsGroup[] {
  return [
    coreSettings,
    operatorSettings,
    providerSettings,
    ...FEATURES.flatMap(({ settings = [], settingsWith }) => [
      ...settings,
      ...providers.flatMap((provider) => settingsWith?.[provider] ?? []),
    ]),
  ];
}

export function checkServiceSettings(environment: Environment, more: SettingsGroup[] = []): void {
  checkSettings([...more, ...serviceSettingsWith(providersIn(environment))], environment);
}
