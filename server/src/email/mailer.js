import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

export function createMailer({ smtpUrl, from }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(address, { subject, text }) {
      try {
        await transport.sendMail({ from, to: { address }, subject, text });
      } catch (error) {
        // The original is not the `cause`: its message quotes the recipient, and this error is logged.
        throw new Error(
          `SMTP delivery failed: code ${error.code}, response code ${error.responseCode ?? 'none'}`,
        );
      }
    },
  };
}
