import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

type MailOutcome = { status: 'sent' } | { status: 'rejected'; responseCode?: number; enhancedStatus: string };

export interface Mailer {
  /** The status is 'rejected' when the recipient does not exist. Any other failure throws, because a retry can succeed. */
  sendMail: (mail: Mail) => Promise<MailOutcome>;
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

/** The enhanced status codes of a bad destination address. 5.1.0, 5.1.7 and 5.1.8 can refer to the sender's. */
const BAD_RECIPIENT_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.4', '5.1.6', '5.1.10'];
const ENHANCED_STATUS_PATTERN = /^\d{3}[ -](\d\.\d+\.\d+)/;

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

function handleSmtpError({ code, command, response = '', responseCode }: SmtpError): MailOutcome {
  const enhancedStatus = ENHANCED_STATUS_PATTERN.exec(response)?.[1] ?? 'none';
  if (command === 'RCPT TO' && BAD_RECIPIENT_STATUSES.includes(enhancedStatus)) {
    return { status: 'rejected', responseCode, enhancedStatus };
  }
  // The original error is not the cause, because `response` can quote the recipient and this one is stored and logged.
  throw new Error(
    `SMTP delivery failed at ${command} with code ${code}, responseCode ${responseCode ?? 'none'} and enhancedStatus ${enhancedStatus}`,
  );
}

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
    sendMail: mail =>
      transport.sendMail({ ...mail, from }).then((): MailOutcome => ({ status: 'sent' }), handleSmtpError),
  };
}
