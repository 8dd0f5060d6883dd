import { LibraryScreen } from '@/src/components/library/LibraryScreen';

export default function LibraryRoute() {
  return <LibraryScreen />;
}
