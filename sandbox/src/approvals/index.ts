import type { SandboxPart } from '../core/part';

export const approvalsPart: SandboxPart = { provider: 'identity' };
export const certificateFilesPart: SandboxPart = { provider: 'identity' };
