export { PlanSheet as default } from '@/src/components/plan/PlanSheet';
