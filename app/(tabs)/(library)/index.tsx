import { TabScreen } from '@/src/components/controls/TabScreen';

export default function LibraryRoute() {
  return <TabScreen title="Library">{null}</TabScreen>;
}
