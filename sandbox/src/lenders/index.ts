import type { SandboxPart } from '../core/part';

export const lendersPart: SandboxPart = { provider: 'lenders' };
