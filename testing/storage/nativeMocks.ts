// Where Node's Buffer exists, @exodus/bytes takes Expo's UTF-8 TextDecoder for Node's and fails to load.
// Hermes has no Buffer, so loading the library first without one gives the code that a phone runs.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;

export {};
