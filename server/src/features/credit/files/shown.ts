import type { BureauName } from '@csf/contract/credit/schemas';
import type { Context } from '../../../platform/context';
import { hasProvider } from '../../../platform/provider-settings';
import { bureausOf } from '../../../providers/bureau';
import { type BureauFile, emptyFile } from './file';

function askedBureaus(context: Context): BureauName[] {
  return hasProvider(context, 'bureau') ? bureausOf(context) : [];
}

/** All that `shownFiles` takes from the settings. */
export function shownSettings(context: Context): string {
  return [context.settings.BUREAU, ...askedBureaus(context)].join(' ');
}

/**
 * A file for each bureau that is asked, the main one's first. The file of one that the operator has
 * since dropped stands in until the next check.
 */
export function shownFiles(context: Context, stored: BureauFile[]): BureauFile[] {
  const asked = askedBureaus(context);
  if (stored.some(({ bureau }) => !asked.includes(bureau))) {
    const rank = ({ bureau }: BureauFile): number => Number(bureau !== context.settings.BUREAU);
    return stored.toSorted((first, second) => rank(first) - rank(second));
  }
  return asked.map((bureau) => stored.find((file) => file.bureau === bureau) ?? emptyFile(bureau));
}
