import { useDevHandle } from '../devHandle';
import { FakeAdView } from '../plan/FakeAdView';

export function DevOverlay() {
  useDevHandle();
  return <FakeAdView />;
}
