import type { PermissionName } from '@/store/device';

export interface SystemPermission {
  check(): Promise<boolean>;
  request(): Promise<'granted' | 'denied' | 'blocked'>;
}

/** iOS and browsers ask for neither: they never give the number, and their pickers need no leave. */
export const systemPermissions: Partial<Record<PermissionName, SystemPermission>> = {};
