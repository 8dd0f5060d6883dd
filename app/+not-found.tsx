import { router } from 'expo-router';

import { Button } from '@/src/components/controls/Button';
import { StatusView } from '@/src/components/controls/StatusView';

export default function NotFoundRoute() {
  return (
    <StatusView
      icon="search"
      title="There is nothing here"
      message="This link does not lead to a screen of Stavelet."
    >
      <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
    </StatusView>
  );
}
