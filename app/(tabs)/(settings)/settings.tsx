import { TabScreen } from '@/src/components/controls/TabScreen';

export default function SettingsRoute() {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
