import { type AudioSource, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioFilePlayer } from '@/src/types/audioServices';

import { PREVIEW_ASSETS } from './sampleAssets';

function playSource(source: AudioSource, onEnd: () => void): () => void {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  // Otherwise stopping deactivates the iOS audio session that the sample player shares.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  let hasStarted = false;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    const isPausedBySystem = hasStarted && !status.playing && !status.isBuffering;
    // A player reports `playing` on request, and can report the opposite once more while it loads.
    hasStarted ||= status.playing && status.currentTime > 0;
    if (status.didJustFinish || status.error || isPausedBySystem) onEnd();
  });
  player.play();
  return () => {
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  };
}

export const deviceAudioFilePlayer: AudioFilePlayer = {
  playFile: playSource,
  playInstrumentPreview: (instrument, onEnd) => playSource(PREVIEW_ASSETS[instrument], onEnd),
};
