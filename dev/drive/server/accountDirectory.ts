import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** The part of Drive's File resource that the fake keeps. */
export interface FileResource {
  id: string;
  name: string;
  mimeType: string;
  parents: string[];
  trashed: boolean;
  modifiedTime: string;
  appProperties?: Record<string, string>;
  /** A decimal string, as Drive sends every 64-bit integer. */
  size?: string;
  headRevisionId?: string;
}

export type AccountDirectory = ReturnType<typeof openAccountDirectory>;

/** Keeps each file of `account` as `<id>.json` and `<id>.content`. */
export function openAccountDirectory(rootDirectory: string, account: string) {
  const directory = path.join(rootDirectory, `account-${encodeURIComponent(account)}`);
  mkdirSync(directory, { recursive: true });
  return {
    listFiles: (): FileResource[] =>
      readdirSync(directory)
        .filter((name) => name.endsWith('.json'))
        .map((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8'))),

    readContent: (file: FileResource) => readFileSync(path.join(directory, `${file.id}.content`)),

    writeFile(metadata: Partial<FileResource>, content?: Buffer): FileResource {
      const file: FileResource = {
        id: randomUUID(),
        name: 'Untitled',
        mimeType: 'application/octet-stream',
        parents: ['root'],
        trashed: false,
        ...metadata,
        ...(content && { size: String(content.length), headRevisionId: randomUUID() }),
        modifiedTime: new Date().toISOString(),
      };
      if (content) writeFileSync(path.join(directory, `${file.id}.content`), content);
      writeFileSync(path.join(directory, `${file.id}.json`), JSON.stringify(file));
      return file;
    },
  };
}
