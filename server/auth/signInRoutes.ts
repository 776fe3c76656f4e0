import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  addressSchema,
  openedLinkSchema,
  signInSchema,
  signUpSchema,
  type LinkDetails,
  type LinkSent,
} from '../../src/types/auth';
import type { Database } from '../database/tables';
import { HttpError, parseBody } from '../errors';
import type { Settings } from '../settings';
import { addressLimit, callerLimit } from './limits';
import { linkSender, type LinkPurpose } from './linkSender';
import { findLink, issueLink, redeemLink } from './magicLinks';
import { createPasswordCheck, hashPassword } from './passwords';
import { startSession, tokenHashOf } from './sessions';

/** The routes that need no token. */
export async function signInRoutes(
  app: FastifyInstance,
  db: Database,
  settings: Settings,
): Promise<void> {
  const sender = linkSender(app, settings);
  const isRightPassword = await createPasswordCheck();
  const countLink = addressLimit(5);
  // The server's own failures never count, and neither does signing in.
  const counting = callerLimit(60);
  const countEach = counting(status => status < 500);
  const countRefused = counting(status => status >= 400 && status < 500);

  async function sendLink(
    request: FastifyRequest,
    email: string,
    purpose: LinkPurpose,
  ): Promise<LinkSent> {
    if (!sender) {
      throw new HttpError(503, 'noMail', 'This server can’t send e-mail. Sign in with a password.');
    }
    const giveBack = await countLink(request, email);
    try {
      await sender.send(email, await issueLink(db, email), purpose).catch((error: Error) => {
        app.log.error(`Mail failed: ${error.message}`);
        throw new HttpError(502, 'mailFailed', 'The e-mail could not be sent. Try again later.');
      });
    } catch (error) {
      await giveBack();
      throw error;
    }
    return { delivery: sender.delivery };
  }

  app.post('/auth/signup', countEach, async request => {
    const { email, password } = parseBody(signUpSchema, request.body);
    const passwordHash = await hashPassword(password);
    const signedIn = await db.transaction().execute(async tx => {
      const user = await tx
        .insertInto('users')
        .values({ id: randomUUID(), email, password_hash: passwordHash, verified: false })
        .onConflict(conflict => conflict.doNothing())
        .returning(['id', 'email'])
        .executeTakeFirst();
      if (!user) {
        const message = 'This address already has an account. Sign in, or ask for a link.';
        throw new HttpError(409, 'addressTaken', message, { email: message });
      }
      return startSession(tx, user);
    });
    if (sender?.delivery === 'mail') {
      // The account works without it, and any later link confirms the address too.
      sendLink(request, email, 'verify').catch(() => {});
    }
    return signedIn;
  });

  app.post('/auth/signin', countRefused, async request => {
    const { email, password } = parseBody(signInSchema, request.body);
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
    const passwordHash = user?.password_hash ?? null;
    if (!(await isRightPassword(request, { email, password, passwordHash })) || !user) {
      throw wrong;
    }
    return db.transaction().execute(async tx => {
      // The password may have been ended while it was being checked.
      await tx
        .selectFrom('users')
        .select('id')
        .where('id', '=', user.id)
        .where('password_hash', '=', passwordHash)
        .forShare()
        .executeTakeFirstOrThrow(() => wrong);
      return startSession(tx, user);
    });
  });

  app.post('/auth/magic-link', countEach, async (request, reply) => {
    const { email } = parseBody(addressSchema, request.body);
    const sent = await sendLink(request, email, 'signIn');
    return reply.status(202).send(sent);
  });

  app.post('/auth/magic-link/check', countRefused, async (request): Promise<LinkDetails> => {
    const { token } = parseBody(openedLinkSchema, request.body);
    const heldTokenHash = tokenHashOf(request);
    const { email, needsPassword } = await findLink(db, token, { heldTokenHash });
    return { email, needsPassword };
  });

  app.post('/auth/magic-link/verify', countRefused, async request => {
    const { token, password } = parseBody(openedLinkSchema, request.body);
    const heldTokenHash = tokenHashOf(request);
    if (password === undefined) {
      return redeemLink(db, token, { heldTokenHash });
    }
    const { email, passwordHash } = await findLink(db, token, { heldTokenHash });
    if (!(await isRightPassword(request, { email, password, passwordHash }))) {
      // Not 401, which would sign the device out of the account that it has open.
      const message = 'That isn’t the password this account was made with.';
      throw new HttpError(400, 'wrongPassword', message, { password: message });
    }
    return redeemLink(db, token, { heldTokenHash, provenPasswordHash: passwordHash });
  });
}
