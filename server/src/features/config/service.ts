import type { Config } from '@csf/contract/config/schemas';
import type { Context } from '../../platform/context';
import { operatorSettings } from '../../platform/settings';

export async function describeService(context: Context): Promise<Config> {
  const { OPERATOR_NAME, OPERATOR_CONTACT } = context.read(operatorSettings);
  return {
    demoData: context.settings.STAGING,
    demo: (await context.demoGuide?.()) ?? null,
    bureau: context.settings.BUREAU,
    operator: { name: OPERATOR_NAME, contact: OPERATOR_CONTACT },
  };
}
