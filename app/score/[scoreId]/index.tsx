import { Sheet } from '@/src/components/controls/Sheet';

export default function EditorRoute() {
  return <Sheet title="Editor">{null}</Sheet>;
}
