import { CancellationError, throwIfCancelled } from '@/src/score/runTask';
import type { Services } from '@/src/types/services';

export const DRIVE_TIMEOUT_MS = 30_000;

const HTTP_UNAUTHORIZED = 401;

export type DriveFailure =
  'notConfigured' | 'offline' | 'denied' | 'signedOut' | 'unauthorized' | 'tooLarge' | 'failed';

export class DriveError extends Error {
  override readonly name = 'DriveError';
  readonly failure: DriveFailure;

  constructor(failure: DriveFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

export type DriveRequestServices = Pick<Services, 'connectivity' | 'driveBaseUrl' | 'googleAuthorization'>;

export interface DriveRequest {
  readonly method?: 'POST' | 'PATCH';
  readonly path: string;
  readonly parameters: Record<string, string>;
  readonly body?: { readonly contentType: string; readonly content: string | Uint8Array };
}

export async function checkAvailability({
  connectivity,
  googleAuthorization,
}: DriveRequestServices): Promise<void> {
  if (!googleAuthorization.isConfigured()) throw new DriveError('notConfigured', 'no OAuth client id is set');
  if (!(await connectivity.isOnline())) throw new DriveError('offline', 'the device has no connection');
}

async function fetchAuthorized(services: DriveRequestServices, request: DriveRequest, signal: AbortSignal) {
  const { method, path, parameters, body } = request;
  const accessToken = await services.googleAuthorization.getAccessToken();
  if (accessToken === null) throw new DriveError('signedOut', 'getAccessToken returned null');
  throwIfCancelled(signal);
  const response = await fetch(`${services.driveBaseUrl}${path}?${new URLSearchParams(parameters)}`, {
    method,
    headers: { Authorization: `Bearer ${accessToken}`, ...(body && { 'Content-Type': body.contentType }) },
    body: body?.content as BodyInit | undefined,
    signal,
  });
  if (response.status === HTTP_UNAUTHORIZED)
    await services.googleAuthorization.discardAccessToken(accessToken);
  return response;
}

async function fetchContent(services: DriveRequestServices, request: DriveRequest, signal: AbortSignal) {
  await checkAvailability(services);
  let response = await fetchAuthorized(services, request, signal);
  if (response.status === HTTP_UNAUTHORIZED) response = await fetchAuthorized(services, request, signal);
  if (response.ok) return new Uint8Array(await response.arrayBuffer());
  const failure = response.status === HTTP_UNAUTHORIZED ? 'unauthorized' : 'failed';
  throw new DriveError(failure, `${request.path} returned status ${response.status}`);
}

/**
 * Resolves to the response body, after refreshing an expired token once. The timeout covers the
 * token, the request and the body.
 */
export async function sendDriveRequest(
  services: DriveRequestServices,
  request: DriveRequest,
  signal: AbortSignal,
): Promise<Uint8Array> {
  throwIfCancelled(signal);
  const controller = new AbortController();
  let rejectRequest: (error: Error) => void;
  const interruption = new Promise<never>((_resolve, reject) => (rejectRequest = reject));
  const cancelRequest = () => rejectRequest(new CancellationError());
  const timer = setTimeout(() => {
    rejectRequest(new DriveError('failed', `${request.path} timed out after ${DRIVE_TIMEOUT_MS} ms`));
  }, DRIVE_TIMEOUT_MS);
  signal.addEventListener('abort', cancelRequest);
  try {
    return await Promise.race([fetchContent(services, request, controller.signal), interruption]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', cancelRequest);
  }
}
