import { createTransport } from 'nodemailer';
import type { MailSettings } from '../serverDependencies';
import type { EmailContent } from './createLoginEmail';

const SMTP_TIMEOUT_MS = 8000;

export async function sendEmail(
  { smtpUrl, fromAddress }: MailSettings,
  address: string,
  content: EmailContent,
): Promise<void> {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: fromAddress,
    to: { name: '', address },
    ...content,
  });
}
