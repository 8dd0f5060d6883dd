import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { openAccountDirectory, type AccountDirectory, type FileResource } from './accountDirectory';
import { ApiError, matchesQuery, parseMultipartBody, selectFields } from './protocol';

/** Drive may return fewer files than `pageSize`. A small page makes every client follow the tokens. */
const MAX_PAGE_SIZE = 10;

const INJECTED_ERRORS: Record<string, ApiError | undefined> = {
  expiredToken: new ApiError(401, 'authError'),
  401: new ApiError(401, 'authError'),
  403: new ApiError(403, 'storageQuotaExceeded'),
  429: new ApiError(429, 'rateLimitExceeded'),
  500: new ApiError(500, 'backendError'),
};

export interface FakeDrive {
  readonly url: string;
  readonly server: Server;
}

function getFile(directory: AccountDirectory, fileId: string): FileResource {
  const file = directory.listFiles().find((candidate) => candidate.id === fileId);
  if (!file) throw new ApiError(404, 'notFound');
  return file;
}

function listPage(directory: AccountDirectory, parameters: URLSearchParams): object {
  const query = parameters.get('q');
  const fields = parameters.get('fields') ?? 'nextPageToken';
  const start = Number(parameters.get('pageToken'));
  const end = start + Math.min(Number(parameters.get('pageSize') ?? Infinity), MAX_PAGE_SIZE);
  const files = directory
    .listFiles()
    .filter((file) => query === null || matchesQuery(file, query))
    .sort((first, second) => second.modifiedTime.localeCompare(first.modifiedTime));
  const fileFields = /files\((.*)\)/.exec(fields)?.[1];
  return {
    files: files.slice(start, end).map((file) => selectFields(file, fileFields)),
    nextPageToken: end < files.length && fields.includes('nextPageToken') ? String(end) : undefined,
  };
}

function routeRequest(directory: AccountDirectory, account: string, request: IncomingMessage, body: Buffer) {
  const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
  const fileId = /\/files\/([^/]+)$/.exec(pathname)?.[1] ?? '';
  const fields = searchParams.get('fields');
  const readUpload = () => {
    if (searchParams.get('uploadType') !== 'multipart') throw new ApiError(400, 'invalidParameter');
    return parseMultipartBody(request.headers['content-type'] ?? '', body);
  };
  switch (`${request.method} ${pathname}`) {
    case 'GET /drive/v3/about':
      if (!fields) throw new ApiError(400, 'required');
      return { user: { emailAddress: account } };
    case 'GET /drive/v3/files':
      return listPage(directory, searchParams);
    case 'POST /drive/v3/files':
      return selectFields(directory.writeFile(JSON.parse(body.toString())), fields);
    case `GET /drive/v3/files/${fileId}`: {
      const file = getFile(directory, fileId);
      return searchParams.get('alt') === 'media' ? directory.readContent(file) : selectFields(file, fields);
    }
    case 'POST /upload/drive/v3/files': {
      const { metadata, content } = readUpload();
      metadata.parents?.forEach((parentId) => getFile(directory, parentId));
      return selectFields(directory.writeFile(metadata, content), fields);
    }
    case `PATCH /upload/drive/v3/files/${fileId}`: {
      const { metadata, content } = readUpload();
      if (metadata.parents) throw new ApiError(403, 'fieldNotWritable');
      return selectFields(
        directory.writeFile({ ...getFile(directory, fileId), ...metadata }, content),
        fields,
      );
    }
    default:
      throw new ApiError(404, 'notFound');
  }
}

async function answerRequest(rootDirectory: string, request: IncomingMessage): Promise<object> {
  const body = await buffer(request);
  const [, failure, account] = /^Bearer (\w+):(.+)$/.exec(request.headers.authorization ?? '') ?? [];
  if (!account) throw new ApiError(401, 'required');
  if (failure === 'timeout') await once(request.socket, 'close');
  const injectedError = failure === 'timeout' ? INJECTED_ERRORS[500] : INJECTED_ERRORS[failure];
  if (injectedError) throw injectedError;
  return routeRequest(openAccountDirectory(rootDirectory, account), account, request, body);
}

/** Serves the Drive v3 endpoints that the app calls, on a free loopback port. */
export async function startFakeDrive(rootDirectory: string): Promise<FakeDrive> {
  const server = createServer(async (request, response) => {
    try {
      const result = await answerRequest(rootDirectory, request);
      response.end(Buffer.isBuffer(result) ? result : JSON.stringify(result));
    } catch (cause) {
      const { code, reason, message } = cause instanceof ApiError ? cause : new ApiError(400, 'badRequest');
      response
        .writeHead(code)
        .end(JSON.stringify({ error: { code, message, errors: [{ reason, message }] } }));
    }
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}
