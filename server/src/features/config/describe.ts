import type { Config } from '@csf/contract/config/schemas';
import type { Context } from '../../platform/context';
import { operatorSettings } from '../../platform/settings';
import { needsSetup } from '../auth/service';
import { offeringOf } from './service';

export async function describeService(context: Context): Promise<Config> {
  const { OPERATOR_NAME, OPERATOR_CONTACT } = context.read(operatorSettings);
  return {
    ...(await offeringOf(context)),
    needsSetup: await needsSetup(context),
    demoData: context.settings.STAGING,
    demo: (await context.demoGuide?.()) ?? null,
    bureau: context.settings.BUREAU,
    operator: { name: OPERATOR_NAME, contact: OPERATOR_CONTACT },
  };
}
