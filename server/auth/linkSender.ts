import type { FastifyInstance } from 'fastify';
import { createTransport } from 'nodemailer';
import type { LinkSent } from '../../src/types/auth';
import { isLoopback, type Settings } from '../settings';
import { LINK_MINUTES } from './magicLinks';

/** For the whole exchange. It is inside the app's own 10 s, so that the app hears why. */
const TIMEOUT_MS = 8000;

export type LinkPurpose = 'signIn' | 'verify';

interface LinkSender extends LinkSent {
  send(email: string, token: string, purpose: LinkPurpose): Promise<void>;
}

const SUBJECTS: Record<LinkPurpose, string> = {
  signIn: 'Sign in to Lawn Calculator',
  verify: 'Confirm your address for Lawn Calculator',
};

/** Null where a link has no safe way to reach its owner. */
export function linkSender(
  app: FastifyInstance,
  { SMTP_URL, MAIL_FROM, PUBLIC_URL, HOST }: Settings,
): LinkSender | null {
  // The origin never comes from a request, and the token stands after #, which no server logs.
  const origin = (): string => PUBLIC_URL ?? app.listeningOrigin;
  const links = (token: string): string =>
    `Open this link, and then choose the app or your browser:\n${origin()}/sign-in#token=${token}\n\nOr go straight to the phone app:\nlawncalculator://sign-in#token=${token}`;

  if (SMTP_URL) {
    const transport = createTransport(SMTP_URL);
    return {
      delivery: 'mail',
      async send(address, token, purpose) {
        await transport.sendMail({
          from: MAIL_FROM ?? `Lawn Calculator <no-reply@${new URL(origin()).hostname}>`,
          to: { name: '', address },
          subject: SUBJECTS[purpose],
          text: `${links(token)}\n\nThe link works once, for ${LINK_MINUTES} minutes. If you didn’t ask for it, ignore this message.`,
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
      },
    };
  }
  if (PUBLIC_URL || !isLoopback(HOST)) {
    return null;
  }
  return {
    delivery: 'console',
    send: async (email, token) => console.log(`Sign-in link for ${email}\n${links(token)}`),
  };
}
