import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { concatenateChunks } from '@/src/formats/byteChunks';
import { createId } from '@/src/score/id';

import { DriveError, sendDriveRequest, type DriveRequest, type DriveRequestServices } from './driveRequest';

/** Google's limit for a multipart upload. */
export const MAX_UPLOAD_MEGABYTES = 5;

const FILES_PATH = '/drive/v3/files';
const UPLOAD_PATH = '/upload/drive/v3/files';
const JSON_TYPE = 'application/json; charset=UTF-8';
const FOLDER_TYPE = 'application/vnd.google-apps.folder';
const FOLDER_NAME = 'Stavelet';
const FILE_FIELDS = 'id,name,size,modifiedTime,headRevisionId,appProperties';

const idSchema = z.object({ id: z.string() });
const aboutSchema = z.object({ user: z.object({ emailAddress: z.string() }) });
const driveFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.coerce.number(),
  modifiedTime: z.string(),
  /** Changes with the content, but not with a rename. */
  headRevisionId: z.string(),
  appProperties: z.object({ scoreId: z.string().optional() }).optional(),
});

export type DriveFile = z.infer<typeof driveFileSchema>;

export interface DriveUpload {
  readonly name: string;
  readonly scoreId: string;
  readonly bytes: Uint8Array;
}

function quoteQueryValue(value: string): string {
  return `'${value.replace(/['\\]/g, '\\$&')}'`;
}

function createMultipartBody(metadata: object, bytes: Uint8Array): DriveRequest['body'] {
  if (bytes.length > MAX_UPLOAD_MEGABYTES * 1024 * 1024) {
    throw new DriveError('tooLarge', `${bytes.length} bytes exceed ${MAX_UPLOAD_MEGABYTES} MB`);
  }
  const boundary = createId();
  const head =
    `--${boundary}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${JSON.stringify(metadata)}\r\n` +
    `--${boundary}\r\nContent-Type: application/octet-stream\r\n\r\n`;
  return {
    contentType: `multipart/related; boundary=${boundary}`,
    content: concatenateChunks([strToU8(head), bytes, strToU8(`\r\n--${boundary}--`)]),
  };
}

/** Returns the Drive v3 calls of one transfer, which `signal` cancels. */
export function createDriveClient(services: DriveRequestServices, signal: AbortSignal) {
  async function requestJson<Value>(request: DriveRequest, schema: z.ZodType<Value>): Promise<Value> {
    return schema.parse(JSON.parse(strFromU8(await sendDriveRequest(services, request, signal))));
  }

  async function listAllPages<Item>(query: string, fields: string, itemSchema: z.ZodType<Item>) {
    const pageSchema = z.object({ files: z.array(itemSchema), nextPageToken: z.string().optional() });
    const parameters: Record<string, string> = {
      q: `${query} and trashed = false`,
      fields: `nextPageToken,files(${fields})`,
      orderBy: 'modifiedTime desc',
      pageSize: '1000',
    };
    const items: Item[] = [];
    for (;;) {
      const { files, nextPageToken } = await requestJson({ path: FILES_PATH, parameters }, pageSchema);
      items.push(...files);
      if (!nextPageToken) return items;
      parameters.pageToken = nextPageToken;
    }
  }

  /**
   * The scope shows only folders that the app created, so one that the user renamed is still found.
   * There are several if two devices created one at the same time.
   */
  async function listFolderIds(): Promise<string[]> {
    const folders = await listAllPages(`mimeType = '${FOLDER_TYPE}'`, 'id', idSchema);
    return folders.map((folder) => folder.id);
  }

  async function createFolder(): Promise<string> {
    const content = JSON.stringify({ name: FOLDER_NAME, mimeType: FOLDER_TYPE });
    const body = { contentType: JSON_TYPE, content };
    const parameters = { fields: 'id' };
    return (await requestJson({ method: 'POST', path: FILES_PATH, parameters, body }, idSchema)).id;
  }

  function uploadFile(method: 'POST' | 'PATCH', path: string, metadata: object, bytes: Uint8Array) {
    const parameters = { uploadType: 'multipart', fields: FILE_FIELDS };
    const body = createMultipartBody(metadata, bytes);
    return requestJson({ method, path, parameters, body }, driveFileSchema);
  }

  return {
    async getEmailAddress(): Promise<string> {
      const request = { path: '/drive/v3/about', parameters: { fields: 'user(emailAddress)' } };
      return (await requestJson(request, aboutSchema)).user.emailAddress;
    },

    /** Returns the files in the app's folder, newest first. */
    async listFiles(): Promise<DriveFile[]> {
      const folderIds = await listFolderIds();
      if (folderIds.length === 0) return [];
      const parentQuery = folderIds.map((id) => `${quoteQueryValue(id)} in parents`).join(' or ');
      return listAllPages(`(${parentQuery}) and mimeType != '${FOLDER_TYPE}'`, FILE_FIELDS, driveFileSchema);
    },

    async createFile({ name, scoreId, bytes }: DriveUpload): Promise<DriveFile> {
      const folderId = (await listFolderIds()).at(0) ?? (await createFolder());
      return uploadFile(
        'POST',
        UPLOAD_PATH,
        { name, parents: [folderId], appProperties: { scoreId } },
        bytes,
      );
    },

    updateFile(fileId: string, { name, bytes }: DriveUpload): Promise<DriveFile> {
      return uploadFile('PATCH', `${UPLOAD_PATH}/${encodeURIComponent(fileId)}`, { name }, bytes);
    },

    downloadFile(fileId: string): Promise<Uint8Array> {
      const path = `${FILES_PATH}/${encodeURIComponent(fileId)}`;
      return sendDriveRequest(services, { path, parameters: { alt: 'media' } }, signal);
    },
  };
}
