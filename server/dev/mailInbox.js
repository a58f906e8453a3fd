import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import express from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

/** Receives mail on a free SMTP port, and lists it, oldest first, at GET /messages on httpPort. */
export async function startMailInbox({
  httpPort = 0,
  onMessage = () => {},
} = {}) {
  const messages = [];
  let isAccepting = true;

  async function checkRecipient({ address }, _session) {
    if (!isAccepting) {
      throw new Error(`Mailbox ${address} is unavailable`);
    }
  }

  async function receiveMessage(stream, session) {
    const { subject, text } = await PostalMime.parse(await buffer(stream));
    const message = { to: session.envelope.rcptTo[0].address, subject, text };
    messages.push(message);
    onMessage(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: callbackify(checkRecipient),
    onData: callbackify(receiveMessage),
  });
  smtpServer.on('error', error =>
    console.error(`Mail inbox: ${error.message}`),
  );
  const smtpListener = smtpServer.listen(0, HOST);
  const httpServer = express()
    .get('/messages', (_request, response) => response.json(messages))
    .listen(httpPort, HOST);
  await Promise.all([
    once(smtpListener, 'listening'),
    once(httpServer, 'listening'),
  ]);

  return {
    messages,
    smtpUrl: `smtp://${HOST}:${smtpListener.address().port}`,
    messagesUrl: `http://${HOST}:${httpServer.address().port}/messages`,

    setAccepting(value) {
      isAccepting = value;
    },

    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await new Promise(resolve => smtpServer.close(resolve));
    },
  };
}
