import type { SandboxPart } from '../core/part';

export const recordsPart: SandboxPart = { provider: 'records' };
