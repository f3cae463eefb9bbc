import type { SandboxPart } from '../core/part';

export const bureauRaisingPart: SandboxPart = { provider: 'bureau' };
