import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { FastifyInstance } from 'fastify';
import {
  addressSchema,
  linkTokenSchema,
  signInSchema,
  signUpSchema,
  type LinkSent,
} from '../../src/types/auth';
import type { Database } from '../database/tables';
import { HttpError, parseBody } from '../errors';
import type { Settings } from '../settings';
import { authLimits } from './limits';
import { linkSender } from './linkSender';
import { issueLink, redeemLink } from './magicLinks';
import { newToken, startSession, tokenHashOf } from './sessions';

/** The library's defaults are argon2id at OWASP's 19 MiB and two passes. Keyboards differ on accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** The routes that need no token. */
export async function signInRoutes(
  app: FastifyInstance,
  db: Database,
  settings: Settings,
): Promise<void> {
  const limits = authLimits(app);
  const sender = linkSender(app, settings);
  // Checked in a missing password's place, so that the time taken doesn't tell who has an account.
  const decoy = await hashPassword(newToken());
  const open = { onRequest: limits.caller.take };
  const logMailFailure = (error: Error): void => app.log.error(`Mail failed: ${error.message}`);

  app.post('/auth/signup', open, async request => {
    const { email, password } = parseBody(signUpSchema, request.body);
    const user = await db
      .insertInto('users')
      .values({
        id: randomUUID(),
        email,
        password_hash: await hashPassword(password),
        verified: false,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning(['id', 'email'])
      .executeTakeFirst();
    if (!user) {
      const message = 'This address already has an account. Sign in, or ask for a link.';
      throw new HttpError(409, 'addressTaken', message, { email: message });
    }
    if (sender?.delivery === 'mail') {
      const token = await issueLink(db, email);
      limits.links
        .take(request)
        .then(() => sender.send(email, token, 'verify'))
        .catch(logMailFailure);
    }
    return startSession(db, user);
  });

  app.post('/auth/signin', open, async request => {
    const { email, password } = parseBody(signInSchema, request.body);
    await limits.wrongPasswords.take(request);
    const wrong = new HttpError(
      401,
      'wrongPassword',
      'The e-mail address or the password is wrong.',
    );
    const user = await db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst();
    if (!(await verify(user?.password_hash ?? decoy, password.normalize('NFKC'))) || !user) {
      throw wrong;
    }
    await limits.wrongPasswords.giveBack(request);
    return db.transaction().execute(async tx => {
      // The password may have been ended while it was being checked.
      await tx
        .selectFrom('users')
        .select('id')
        .where('id', '=', user.id)
        .where('password_hash', '=', user.password_hash)
        .forShare()
        .executeTakeFirstOrThrow(() => wrong);
      return startSession(tx, user);
    });
  });

  app.post('/auth/magic-link', open, async (request, reply): Promise<LinkSent> => {
    const { email } = parseBody(addressSchema, request.body);
    if (!sender) {
      throw new HttpError(503, 'noMail', 'This server can’t send e-mail. Sign in with a password.');
    }
    await limits.links.take(request);
    await sender.send(email, await issueLink(db, email), 'signIn').catch((error: Error) => {
      logMailFailure(error);
      throw new HttpError(502, 'mailFailed', 'The e-mail could not be sent. Try again later.');
    });
    reply.status(202);
    return { delivery: sender.delivery };
  });

  app.post('/auth/magic-link/verify', open, request =>
    redeemLink(db, parseBody(linkTokenSchema, request.body).token, tokenHashOf(request)),
  );
}
