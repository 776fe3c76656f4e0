import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { ErrorReply } from '../src/types/api';
import { fieldsOf, sentenceOf } from '../src/types/records/check';
import { plural } from '../src/utils/base/text';

/** A refusal whose message is fit to show the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly error: string,
    message: string,
    readonly fields?: ErrorReply['fields'],
  ) {
    super(message);
  }
}

function waitWords(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 1) {
    return seconds <= 10 ? 'a few seconds' : 'a minute';
  }
  return minutes <= 90 ? plural(minutes, 'minute') : plural(Math.ceil(minutes / 60), 'hour');
}

/** A refusal that passes with time. Its message and its Retry-After header both say when. */
export class TryLater extends HttpError {
  readonly seconds: number;

  constructor(status: 429 | 503, error: string, reason: string, waitMs: number) {
    const seconds = Math.ceil(waitMs / 1000);
    super(status, error, `${reason} Try again in ${waitWords(seconds)}.`);
    this.seconds = seconds;
  }
}

/** Refuses with 400, naming each field that is wrong. */
export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const parsed = schema.safeParse(body ?? {});
  if (!parsed.success) {
    const fields = fieldsOf(parsed.error);
    throw new HttpError(400, 'invalid', sentenceOf(fields), fields);
  }
  return parsed.data;
}

export function replyWithError(
  failure: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const send = (status: number, body: ErrorReply): void => void reply.status(status).send(body);
  if (failure instanceof TryLater) {
    reply.header('retry-after', failure.seconds);
  }
  if (failure instanceof HttpError) {
    send(failure.status, {
      error: failure.error,
      message: failure.message,
      fields: failure.fields,
    });
  } else if (failure.statusCode && failure.statusCode < 500) {
    send(failure.statusCode, { error: 'badRequest', message: failure.message });
  } else {
    // The stack alone: a database error also carries its query's values.
    request.log.error(failure.stack);
    send(500, { error: 'internal', message: 'The server had a problem. Try again.' });
  }
}
