import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorReply } from '../src/types/api';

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
    request.log.error(failure);
    send(500, { error: 'internal', message: 'The server had a problem. Try again.' });
  }
}
