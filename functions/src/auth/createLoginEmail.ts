import { LOGIN_CODE_LIFETIME_MINUTES, type Language } from '@morocota/core';

export type EmailContent = { subject: string; text: string; html: string };

const TEXTS = {
  es: {
    subjectSuffix: 'es tu código de Morocota',
    heading: 'Tu código para entrar',
    instruction: `Escríbelo en la app. Vence en ${LOGIN_CODE_LIFETIME_MINUTES} minutos y sirve una sola vez.`,
    warning:
      'No lo compartas: nunca te lo pediremos por WhatsApp ni por teléfono. Si no lo pediste, ignora este correo.',
  },
  en: {
    subjectSuffix: 'is your Morocota code',
    heading: 'Your sign-in code',
    instruction: `Enter it in the app. It expires in ${LOGIN_CODE_LIFETIME_MINUTES} minutes and works once.`,
    warning:
      "Don't share it: we will never ask for it on WhatsApp or by phone. If you didn't request it, ignore this e-mail.",
  },
};

/** The HTML uses tables and inline styles, since mail clients drop the rest. */
export function createLoginEmail(
  code: string,
  language: Language,
): EmailContent {
  const { subjectSuffix, heading, instruction, warning } = TEXTS[language];
  const subject = `${code} ${subjectSuffix}`;
  const html = `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>${subject}</title>
</head>
<body style="margin:0;background:#050505">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#050505">
    <tr><td align="center" style="padding:32px 16px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:-apple-system,Roboto,Helvetica,Arial,sans-serif;color:#F4F7F8">
        <tr><td style="padding-bottom:20px;font-size:20px;font-weight:700">
          <span aria-hidden="true" style="display:inline-block;width:40px;margin-right:8px;border-radius:20px;background:#D6A832;color:#050505;line-height:40px;text-align:center">M</span>
          Morocota
        </td></tr>
        <tr><td bgcolor="#14161B" style="padding:24px;border:1px solid #2A2D33;border-radius:8px">
          <h1 style="margin:0;font-size:22px">${heading}</h1>
          <p style="margin:20px 0;font-size:38px;font-weight:700;letter-spacing:8px;color:#D6A832">${code}</p>
          <p style="margin:0;font-size:16px;line-height:24px;color:#A3B0B5">${instruction}</p>
        </td></tr>
        <tr><td style="padding-top:20px;font-size:14px;line-height:20px;color:#849196">${warning}</td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>`;
  const text = ['Morocota', `${heading}: ${code}`, instruction, warning].join(
    '\n\n',
  );
  return { subject, text, html };
}
