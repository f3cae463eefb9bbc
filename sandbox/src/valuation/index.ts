import type { SandboxPart } from '../core/part';

export const valuationPart: SandboxPart = { provider: 'valuation' };
