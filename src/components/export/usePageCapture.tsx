import { fromBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Page } from '@/src/engraving/types';
import { createId } from '@/src/score/id';
import { CancellationError } from '@/src/score/runTask';

import { PageView } from './PageView';

/** 216 dpi. An A4 bitmap then takes 18 MB. */
const PIXELS_PER_POINT = 3;

interface Capture {
  readonly id: string;
  readonly page: Page;
  resolve(image: Uint8Array): void;
  reject(error: unknown): void;
}

/** Draws a page off screen, at the size in pixels of its image, and captures it once it is laid out. */
function CaptureView({ capture }: { capture: Capture }) {
  const viewRef = useRef<View>(null);

  useEffect(() => () => capture.reject(new CancellationError()), [capture]);

  const captureImage = async () => {
    // Layout is reported before the native views are mounted.
    await new Promise(requestAnimationFrame);
    // Without useRenderInContext, iOS returns a blank image for a large view.
    return fromBase64(
      await captureRef(viewRef, { format: 'png', result: 'base64', useRenderInContext: true }),
    );
  };

  return (
    <View aria-hidden style={styles.offScreen}>
      <View
        ref={viewRef}
        testID="page-capture"
        collapsable={false}
        onLayout={() => void captureImage().then(capture.resolve, capture.reject)}
      >
        <PageView
          page={capture.page}
          width={(capture.page.widthPoints * PIXELS_PER_POINT) / PixelRatio.get()}
        />
      </View>
    </View>
  );
}

/** `capturePage` resolves to a PNG file while `captureView` is rendered, and rejects when that unmounts. */
export function usePageCapture() {
  const [capture, setCapture] = useState<Capture | null>(null);

  const capturePage = (page: Page) => {
    const id = createId();
    const image = new Promise<Uint8Array>((resolve, reject) => setCapture({ id, page, resolve, reject }));
    return image.finally(() => setCapture((current) => (current?.id === id ? null : current)));
  };

  return { capturePage, captureView: capture && <CaptureView key={capture.id} capture={capture} /> };
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -10_000, alignItems: 'flex-start', pointerEvents: 'none' },
});
