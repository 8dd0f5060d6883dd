import type { PlanServices } from '@/src/types/planServices';

export function createDevPlanServices(): PlanServices {
  return {};
}
