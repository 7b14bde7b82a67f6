import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves to 'rejected' when the SMTP server refuses the mail permanently, and throws when a retry can succeed. */
  sendMail: (mail: Mail) => Promise<'sent' | 'rejected'>;
}

export interface SmtpOptions {
  host: string;
  port: number;
  security: 'tls' | 'starttls' | 'none';
  user?: string;
  password?: string;
  from: string;
}

const SMTP_TIMEOUT_MS = 15_000;

/** The codes of a refused recipient or message. Other failures, a refused sender too, last until an operator fixes them. */
const MESSAGE_ERROR_CODES = ['EENVELOPE', 'EMESSAGE'];
const BAD_COMMAND_SEQUENCE = 503;

export function createSmtpMailer({ host, port, security, user, password, from }: SmtpOptions): Mailer {
  const transport = createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: user ? { user, pass: password } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    dnsTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from });
        return 'sent';
      } catch (error) {
        const {
          code = '',
          command,
          responseCode = 0,
        } = error as { code?: string; command?: string; responseCode?: number };
        const isMessageError = MESSAGE_ERROR_CODES.includes(code) && command !== 'MAIL FROM';
        if (isMessageError && responseCode >= 500 && responseCode !== BAD_COMMAND_SEQUENCE) {
          return 'rejected';
        }
        // The SMTP server's own message can quote the recipient, and the job queue stores and logs this one.
        throw new Error(`SMTP delivery failed with code ${code} and responseCode ${responseCode}`, { cause: error });
      }
    },
  };
}
