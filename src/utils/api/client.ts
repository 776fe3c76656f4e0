import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type * as z from 'zod';
import { errorReplySchema } from '../../types/api';
import { serverUrl } from '../device/serverUrl';

const TIMEOUT_MS = 10_000;

/** Every way in which a call can fail. Its message is fit to show the user. */
export class ApiFailure extends Error {
  constructor(
    readonly kind: 'unreachable' | 'refused' | 'server',
    message: string,
    readonly status?: number,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

function failureOf(error: unknown): ApiFailure {
  if (!isAxiosError(error)) {
    return new ApiFailure('server', 'The server’s reply could not be read.');
  }
  if (!error.response) {
    return new ApiFailure('unreachable', 'The server can’t be reached. Check your connection.');
  }
  const { status, data } = error.response;
  const reply = errorReplySchema.safeParse(data).data;
  const message = reply?.message ?? `The server answered with an error (${status}).`;
  // A 410 wipes the device, so it is believed only from our own server, and not from a proxy's page.
  if (status === 410 && !reply) {
    return new ApiFailure('server', message);
  }
  return new ApiFailure(status >= 500 ? 'server' : 'refused', message, status, reply?.fields);
}

interface Caller {
  token: string;
  /** The server has ended this session (401) or deleted its account (410). */
  onEnded(status: 401 | 410): void;
}

let caller: Caller | null = null;

/** Whose token goes with each call from now on. */
export function actAs(next: Caller | null): void {
  caller = next;
}

export function bearer(token: string | undefined): { Authorization: string | null } {
  return { Authorization: token ? `Bearer ${token}` : null };
}

/** Calls the backend and checks its reply. Rejects only with an ApiFailure. */
export async function callApi<Reply>(
  request: AxiosRequestConfig,
  schema: z.ZodType<Reply>,
): Promise<Reply> {
  const headers = { ...bearer(caller?.token), ...request.headers };
  try {
    const response = await axios({ baseURL: serverUrl, timeout: TIMEOUT_MS, ...request, headers });
    return schema.parse(response.data);
  } catch (error) {
    const failure = failureOf(error);
    // A late reply to an earlier account's call must not end the present one.
    if (
      (failure.status === 401 || failure.status === 410) &&
      caller &&
      headers.Authorization === bearer(caller.token).Authorization
    ) {
      caller.onEnded(failure.status);
    }
    throw failure;
  }
}
