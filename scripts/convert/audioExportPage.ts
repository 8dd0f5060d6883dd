// The entry of the page that audioExportInChromium.ts opens in place of the app's WebView.
import { runAudioExport } from '@/src/audio/export/runAudioExport';

Object.assign(globalThis, { runAudioExport });
