import { Sheet } from '@/src/components/controls/Sheet';

export default function PlanRoute() {
  return <Sheet title="Plan">{null}</Sheet>;
}
