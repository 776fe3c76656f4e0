import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { ErrorReply } from '../src/types/api';
import { fieldsOf, sentenceOf } from '../src/types/records/check';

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
