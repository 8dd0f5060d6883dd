import { Sheet } from '@/src/components/controls/Sheet';

export default function ImportRoute() {
  return <Sheet title="Import">{null}</Sheet>;
}
