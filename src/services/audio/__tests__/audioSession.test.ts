import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { deviceAudioSession } from '../audioSession';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(() => ({ remove: jest.fn() })),
    getDevicesInfo: jest.fn(),
  },
}));

const listener = jest.fn();
let unsubscribe: () => void;

function emitSystemEvent(name: string, event: object): void {
  for (const [eventName, callback] of jest.mocked(AudioManager.addSystemEventListener).mock.calls) {
    if (eventName === name) callback(event as never);
  }
}

/** Reports a change of outputs the way that the platform under test does. */
async function changeOutputs(ids: readonly string[], reason: string): Promise<void> {
  const availableOutputs = ids.map((id) => ({ id, name: id, category: id }));
  jest
    .mocked(AudioManager.getDevicesInfo)
    .mockResolvedValue({ availableOutputs, availableInputs: [], currentInputs: [], currentOutputs: [] });
  if (Platform.OS === 'ios') emitSystemEvent('routeChange', { reason });
  await jest.advanceTimersByTimeAsync(300);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  unsubscribe = deviceAudioSession.subscribeToInterruptions(listener);
});

afterEach(() => unsubscribe());

it('reports the start of a call and not its end', () => {
  emitSystemEvent('interruption', { type: 'began' });
  emitSystemEvent('interruption', { type: 'ended' });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports unplugged headphones and not plugged ones', async () => {
  await changeOutputs(['speaker'], 'CategoryChange');
  await changeOutputs(['speaker', 'headphones'], 'NewDeviceAvailable');
  expect(listener).not.toHaveBeenCalled();

  await changeOutputs(['speaker'], 'OldDeviceUnavailable');
  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports the app going to the background', () => {
  jest.mocked(AppState.addEventListener).mock.calls[0][1]('background');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('gives up audio focus when it is unsubscribed', () => {
  unsubscribe();

  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
});

it('releases the wake lock that it took', async () => {
  deviceAudioSession.keepScreenAwake()();
  await Promise.resolve();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(jest.mocked(activateKeepAwakeAsync).mock.calls[0][0]);
});
