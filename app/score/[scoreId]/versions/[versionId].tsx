import { Sheet } from '@/src/components/controls/Sheet';

export default function VersionRoute() {
  return <Sheet title="Version">{null}</Sheet>;
}
