import { useDevHandle } from '../devHandle';

export function DevOverlay() {
  useDevHandle();
  return null;
}
