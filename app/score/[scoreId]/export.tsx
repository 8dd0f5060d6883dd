import { Sheet } from '@/src/components/controls/Sheet';

export default function ExportRoute() {
  return <Sheet title="Export">{null}</Sheet>;
}
