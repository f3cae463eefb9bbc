import type { BureauName, SnapshotCause } from '@csf/contract/credit/schemas';
import { z } from 'zod';
import { type RecordsApproval, recipientsOf } from '../approvals/service';
import type { BureauRecords, RaiseFile, RequestContents } from './model';

type FirstApproval = Omit<RecordsApproval, 'bureaus'>;

interface FirstFile extends Pick<BureauRecords, 'attempts' | 'bonuses'> {
  renewal: FirstApproval | null;
  owedSnapshot: SnapshotCause | null;
  tendedOn: string | null;
}

function bureausNamedIn({ evidence }: FirstApproval): BureauName[] {
  return recipientsOf(z.object({ document: z.string() }).parse(JSON.parse(evidence)).document);
}

export function upgradeFirstRequest(
  first: Omit<RequestContents, 'consent'> & { consent: FirstApproval },
): RequestContents {
  return { ...first, consent: { ...first.consent, bureaus: [first.bureau] } };
}

export function upgradeFirstFile({
  attempts,
  bonuses,
  renewal,
  owedSnapshot,
  tendedOn,
}: FirstFile): RaiseFile {
  return {
    bureaus: {},
    unplaced: { attempts, bonuses, owedSnapshot: owedSnapshot && { cause: owedSnapshot } },
    renewal: renewal && { ...renewal, bureaus: bureausNamedIn(renewal) },
    recorded: [],
    tendedOn,
  };
}
