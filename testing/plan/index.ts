import type { PlanServices } from '@/src/types/planServices';

export function createTestPlanServices() {
  return {} satisfies PlanServices;
}
