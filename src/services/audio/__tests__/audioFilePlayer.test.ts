import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { deviceAudioFilePlayer } from '../audioFilePlayer';

jest.mock('../sampleAssets', () => ({ PREVIEW_ASSETS: { oboe: 7 } }));

const onEnd = jest.fn();
const player = {
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn((_name: string, _listener: (status: object) => void) => ({ remove: jest.fn() })),
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);
});

it('plays with the silent switch on, and keeps the shared session active', () => {
  deviceAudioFilePlayer.playInstrumentPreview('oboe', onEnd);

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(createAudioPlayer).toHaveBeenCalledWith(7, { keepAudioSessionActive: true });
  expect(player.play).toHaveBeenCalled();
});

it.each([
  ['it finishes', [{ didJustFinish: true }], 1],
  ['the file is unreadable', [{ error: 'unsupported format' }], 1],
  ['the system pauses it', [{ playing: true, currentTime: 0.5 }, { playing: false }], 1],
  ['it is still loading', [{ playing: false }], 0],
  ['it loads after the request to play', [{ playing: true, currentTime: 0 }, { playing: false }], 0],
])('reports its end as expected when %s', (_name, statuses, expectedCallCount) => {
  deviceAudioFilePlayer.playFile('file:///export.mp3', onEnd);
  statuses.forEach(player.addListener.mock.calls[0][1]);

  expect(onEnd).toHaveBeenCalledTimes(expectedCallCount);
});

it('releases the player when it is stopped', () => {
  deviceAudioFilePlayer.playFile('file:///export.mp3', onEnd)();

  expect(player.release).toHaveBeenCalled();
});
