import { Sheet } from '@/src/components/controls/Sheet';

export default function InstrumentsRoute() {
  return <Sheet title="Instruments">{null}</Sheet>;
}
