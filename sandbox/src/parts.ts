import { approvalsPart, certificateFilesPart } from './approvals';
import { bureauPart } from './bureau';
import { bureauRaisingPart } from './bureau-raising';
import { bureauWhatIfPart } from './bureau-what-if';
import type { SandboxPart } from './core/part';
import { identityPart } from './identity';
import { lendersPart } from './lenders';
import { lendersCardsPart } from './lenders-cards';
import { mydataPart } from './mydata';
import { recordsPart } from './records';
import { valuationPart } from './valuation';

/** In the order of their sections on the phone page. */
export const PARTS: readonly SandboxPart[] = [
  approvalsPart,
  identityPart,
  certificateFilesPart,
  bureauPart,
  bureauRaisingPart,
  bureauWhatIfPart,
  recordsPart,
  mydataPart,
  lendersPart,
  lendersCardsPart,
  valuationPart,
];
