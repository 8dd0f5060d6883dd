import { Sheet } from '@/src/components/controls/Sheet';

export default function NewScoreRoute() {
  return <Sheet title="NewScore">{null}</Sheet>;
}
