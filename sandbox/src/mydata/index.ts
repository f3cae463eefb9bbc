import type { SandboxPart } from '../core/part';

export const mydataPart: SandboxPart = { provider: 'mydata' };
