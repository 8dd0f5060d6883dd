import { AudioContext, AudioManager, decodeAudioData } from 'react-native-audio-api';

import { createDeviceAudioServices } from '..';

jest.mock('../sampleAssets', () => ({ getSampleSetUri: async (id: string) => `file:///${id}.flac` }));
jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(
    (options) => new (jest.requireActual('react-native-audio-api/mock').AudioContext)(options),
  ),
  AudioManager: { setAudioSessionOptions: jest.fn() },
  decodeAudioData: jest.fn(async () => ({})),
}));

beforeEach(() => jest.clearAllMocks());

it('decodes samples at 44.1 kHz without opening the output', async () => {
  await createDeviceAudioServices().samplePlayer.loadOnly(['oboe']);

  expect(decodeAudioData).toHaveBeenCalledWith('file:///oboe.flac', 44_100);
  expect(AudioContext).not.toHaveBeenCalled();
});

it('opens the output at 44.1 kHz in the category that ignores the silent switch', async () => {
  await createDeviceAudioServices().samplePlayer.resume();

  expect(AudioContext).toHaveBeenCalledWith({ sampleRate: 44_100 });
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosCategory: 'playback' }),
  );
});
