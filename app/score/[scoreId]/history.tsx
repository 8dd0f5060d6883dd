import { Sheet } from '@/src/components/controls/Sheet';

export default function HistoryRoute() {
  return <Sheet title="History">{null}</Sheet>;
}
