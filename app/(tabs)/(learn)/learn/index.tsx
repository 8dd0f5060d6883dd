import { TabScreen } from '@/src/components/controls/TabScreen';

export default function LearnRoute() {
  return <TabScreen title="Learn">{null}</TabScreen>;
}
