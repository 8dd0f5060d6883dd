'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useRef } from 'react';

import { runAudioExport } from '@/src/audio/export/runAudioExport';
import type { AudioExportBridge } from '@/src/types/audioServices';

export interface AudioExportViewProps extends AudioExportBridge {
  dom?: DOMProps;
}

/** Runs one export in a WebView, which has the JIT and WebAssembly that Hermes lacks. It draws nothing. */
export default function AudioExportView(bridge: AudioExportViewProps) {
  const hasStarted = useRef(false);
  useEffect(() => {
    if (hasStarted.current) return;
    hasStarted.current = true;
    void runAudioExport(bridge);
  }, [bridge]);
  return null;
}
