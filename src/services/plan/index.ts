import type { PlanServices } from '@/src/types/planServices';

export function createDevicePlanServices(): PlanServices {
  return {};
}
