import type { Entitlement } from '@/src/types/planServices';

export const PLAN_NAMES: Record<Entitlement['plan'], string> = { free: 'Free', adFree: 'Ad-free' };
