// Where Node's Buffer exists, this library takes Expo's UTF-8 TextDecoder for Node's and fails to load.
// Hermes has no Buffer, so loading it without one gives the code that a phone runs.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});
