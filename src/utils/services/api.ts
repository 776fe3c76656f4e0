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

  get worthRetrying(): boolean {
    return this.kind !== 'refused' || this.status === 429;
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
  return new ApiFailure(status >= 500 ? 'server' : 'refused', message, status, reply?.fields);
}

/** Calls the backend and checks its reply. Rejects only with an ApiFailure. */
export async function callApi<Reply>(
  request: AxiosRequestConfig,
  schema: z.ZodType<Reply>,
): Promise<Reply> {
  try {
    const response = await axios({ baseURL: serverUrl, timeout: TIMEOUT_MS, ...request });
    return schema.parse(response.data);
  } catch (error) {
    throw failureOf(error);
  }
}
