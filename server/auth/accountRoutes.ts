import type { FastifyInstance } from 'fastify';
import { newPasswordSchema } from '../../src/types/auth';
import type { Database } from '../database/tables';
import { parseBody } from '../errors';
import { createLimit } from '../limits';
import { LIMIT_MINUTES } from './limits';
import { hashPassword } from './passwords';
import { accountGone, endSession, endSessionsOf, tokenHashOf, userIdOf } from './sessions';

export function accountRoutes(app: FastifyInstance, db: Database): void {
  const newPasswords = createLimit(10, LIMIT_MINUTES);

  app.post('/auth/signout', async (request, reply) => {
    await endSession(db, tokenHashOf(request));
    return reply.status(204).send();
  });

  app.put('/auth/password', async (request, reply) => {
    const { password } = parseBody(newPasswordSchema, request.body);
    await newPasswords.take(request.userId);
    const passwordHash = await hashPassword(password);
    await db.transaction().execute(async tx => {
      await tx
        .updateTable('users')
        .set({ password_hash: passwordHash })
        .where('id', '=', request.userId)
        .execute();
      // Now that the row is locked: this session may have been ended while the password was hashed.
      await userIdOf(tx, request);
      await endSessionsOf(tx, request.userId, tokenHashOf(request));
    });
    return reply.status(204).send();
  });

  app.delete('/account', async (request, reply) => {
    await db.transaction().execute(async tx => {
      // Its records go with it, and its sessions stay as bare hashes that answer 410.
      const { email } = await tx
        .deleteFrom('users')
        .where('id', '=', request.userId)
        .returning('email')
        .executeTakeFirstOrThrow(accountGone);
      await tx.deleteFrom('magic_links').where('email', '=', email).execute();
    });
    return reply.status(204).send();
  });
}
