import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createId } from '@/src/score/id';
import type { ExportedFile } from '@/src/types/filesServices';

import { createDeviceFilesServices } from '..';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { sourceFiles, temporaryFiles, fileDestinations } = createDeviceFilesServices();
const { signal } = new AbortController();

function writeTextFile(file: File, text: string): File {
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function createExportedFile(bytes = Uint8Array.of(1, 2, 3)): ExportedFile {
  const writer = temporaryFiles.createFile('Air.wav');
  writer.write(bytes, 0);
  writer.close();
  return { uri: writer.uri, name: 'Air.wav', mimeType: 'audio/wav', byteCount: bytes.length };
}

function mockPickedDirectory(): Directory {
  const directory = new Directory(Paths.document, createId());
  directory.create();
  // Unlike the native module, the library's mock does not percent-encode the name.
  jest.spyOn(directory, 'createFile').mockImplementation((name) => {
    const file = new File(directory, name);
    file.create();
    return file;
  });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

describe('source files', () => {
  function mockPickedFile(uri: string): void {
    const assets = [{ uri, name: 'Air.mxl', size: 2, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  }

  it('reads a picked file', async () => {
    mockPickedFile(writeTextFile(new File(Paths.cache, 'picked'), 'PK').uri);

    const source = await sourceFiles.pickFile();

    expect(source).toMatchObject({ name: 'Air.mxl', byteCount: 2 });
    expect([...(await source!.readBytes(signal))]).toEqual([0x50, 0x4b]);
  });

  it('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await sourceFiles.pickFile()).toBeNull();
  });

  it("never deletes the user's original behind a content URI", async () => {
    mockPickedFile('content://downloads/document/12');

    expect((await sourceFiles.pickFile())?.release).toBeUndefined();
  });

  it('deletes the inbox copy of an opened file', () => {
    const copy = writeTextFile(new File(Paths.document, 'Inbox', 'Air.mxl'), 'PK');

    sourceFiles.openFile(copy.uri).release?.();

    expect(copy.exists).toBe(false);
  });

  it('keeps an opened file that is outside the inbox', () => {
    const database = writeTextFile(new File(Paths.document, 'SQLite', 'scores.db'), 'SQLite');

    sourceFiles.openFile(database.uri).release?.();

    expect(database.exists).toBe(true);
  });
});

describe('temporary files', () => {
  it('overwrites bytes at an earlier offset', async () => {
    const writer = temporaryFiles.createFile('Air #1 100%.wav');

    writer.write(Uint8Array.of(0, 0, 3), 0);
    writer.write(Uint8Array.of(1, 2), 0);
    writer.close();

    expect([...(await new File(writer.uri).bytes())]).toEqual([1, 2, 3]);
  });

  it('gives a PDF the requested name and page size', async () => {
    const { uri } = writeTextFile(new File(Paths.cache, 'Print', 'random.pdf'), '%PDF');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
    const source = { html: '<p>', widthPoints: 595, heightPoints: 842 };

    const file = new File(await temporaryFiles.createPdf('Air.pdf', source));

    expect([file.name, await file.text()]).toEqual(['Air.pdf', '%PDF']);
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  });

  it('deletes one of two files with the same name', () => {
    const uris = [createExportedFile().uri, createExportedFile().uri];

    temporaryFiles.deleteFile(uris[0]);

    expect(uris.map((uri) => new File(uri).exists)).toEqual([false, true]);
  });

  it('deletes all files', () => {
    const { uri } = createExportedFile();

    temporaryFiles.deleteAllFiles();

    expect(new File(uri).exists).toBe(false);
  });
});

describe('destinations', () => {
  it('shares a file with its MIME type', async () => {
    const file = createExportedFile();

    await fileDestinations.shareFile(file);

    expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType: 'audio/wav' }));
  });

  it('treats a cancelled print dialog as no failure', async () => {
    jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(fileDestinations.printFile(createExportedFile())).resolves.toBeUndefined();
  });

  it('saves every byte of a file that spans several chunks', async () => {
    const directory = mockPickedDirectory();
    const bytes = Uint8Array.from({ length: 9_000_000 }, (_, index) => index % 251);

    await fileDestinations.saveFile(createExportedFile(bytes));

    expect(Buffer.compare(await new File(directory, 'Air.wav').bytes(), bytes)).toBe(0);
  });

  it('saves beside a file of the same name', async () => {
    const directory = mockPickedDirectory();
    writeTextFile(new File(directory, 'Air.wav'), 'earlier');

    await fileDestinations.saveFile(createExportedFile());

    expect(directory.list().map((entry) => entry.name)).toEqual(['Air.wav', 'Air (2).wav']);
  });

  it('leaves no partial file when saving fails', async () => {
    const directory = mockPickedDirectory();
    const file = createExportedFile();
    temporaryFiles.deleteFile(file.uri);

    await expect(fileDestinations.saveFile(file)).rejects.toThrow();

    expect(directory.list()).toEqual([]);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('saves nothing after %s', async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

    expect(await fileDestinations.saveFile(createExportedFile())).toBe(false);
  });
});
