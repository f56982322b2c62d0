import { type ParsedMail, simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { getFreePort } from './ports';

/** Starts an SMTP server that keeps the messages that it receives. */
export async function startMailbox() {
  const deliveries: { recipient: string; email: ParsedMail }[] = [];
  const port = await getFreePort();
  let smtpServer: SMTPServer;

  async function start() {
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData(stream, session, callback) {
        const recipient = session.envelope.rcptTo[0].address;
        simpleParser(stream, (error, email) => {
          if (!error) deliveries.push({ recipient, email });
          callback(error);
        });
      },
    });
    // A client that is killed mid-message resets its connection, which is expected.
    smtpServer.on('error', () => {});
    await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  }

  await start();
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    listEmailsTo: (address: string) =>
      deliveries.filter(({ recipient }) => recipient === address).map(({ email }) => email),
    /** Listens again on the same port after `stop`. */
    start,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
