import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server that keeps what it is sent. `options` are smtp-server's. */
export async function openMailbox(options = {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: (stream, _, done) =>
      simpleParser(stream).then(message => done(null, void messages.push(message))),
    ...options,
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    /** The browser links mailed to that address, the oldest first. */
    linksTo: address =>
      messages
        .filter(message => message.to.text === address)
        .map(message => /http\S+/.exec(message.text)[0]),
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
