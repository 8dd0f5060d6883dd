import { useEffect } from 'react';
import { Platform } from 'react-native';

function exemptDragHandle({ target }: PointerEvent): void {
  if (!(target instanceof Element)) return;
  target.closest('[data-testid="drag-handle"]')?.setAttribute('data-vaul-no-drag', '');
}

/** In the browser preview a sheet is a drawer, which would follow the finger that reorders a part. */
export function useDrawerDragExemption(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.addEventListener('pointerdown', exemptDragHandle, { capture: true });
    return () => document.removeEventListener('pointerdown', exemptDragHandle, { capture: true });
  }, []);
}
