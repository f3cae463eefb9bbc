import type { SandboxPart } from '../core/part';

export const lendersCardsPart: SandboxPart = { provider: 'lenders' };
