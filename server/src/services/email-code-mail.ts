import type { MailContent } from '../clients/mail.client.js';
import type { Language } from '../schemas/common.schemas.js';

export type CodePurpose = 'sign_in' | 'delete_account';

interface CodeMail {
  code: string;
  lifetimeMinutes: number;
  purpose: CodePurpose;
  language: Language;
}

function getMessages({ code, lifetimeMinutes, purpose, language }: CodeMail) {
  const { validity, footer, ...byPurpose } = {
    en: {
      sign_in: {
        subject: `${code} is your Lunchward sign-in code`,
        heading: 'Your sign-in code',
        instruction: 'Enter this code in Lunchward to sign in.',
      },
      delete_account: {
        subject: `${code} is the code to delete your Lunchward account`,
        heading: 'Delete your account',
        instruction:
          'Enter this code on the web page to delete your account for good.',
      },
      validity: `It works once and expires in ${lifetimeMinutes} minutes. Don’t share it with anyone.`,
      footer: 'Didn’t ask for a code? You can safely ignore this email.',
    },
    ja: {
      sign_in: {
        subject: `Lunchwardのサインインコード: ${code}`,
        heading: 'サインインコード',
        instruction: 'Lunchwardにこのコードを入力してサインインしてください。',
      },
      delete_account: {
        subject: `Lunchwardのアカウント削除コード: ${code}`,
        heading: 'アカウントの削除',
        instruction:
          'ウェブページにこのコードを入力すると、アカウントが完全に削除されます。',
      },
      validity: `コードは${lifetimeMinutes}分間有効で、1回のみ使えます。他の人には教えないでください。`,
      footer: 'お心当たりがない場合は、このメールを破棄してください。',
    },
  }[language];
  return { ...byPurpose[purpose], validity, footer };
}

/** Uses tables and inline styles, which mail clients support most widely. */
export function renderCodeMail(mail: CodeMail): MailContent {
  const { code, language } = mail;
  const { subject, heading, instruction, validity, footer } = getMessages(mail);
  const html = `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#f5f5f7;color:#1c1c1e;font-family:-apple-system,'Segoe UI',Roboto,'Hiragino Sans',sans-serif;line-height:1.5">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;text-align:center">
<tr><td style="padding:22px;border-radius:20px 20px 0 0;background-color:#0066db;background-image:linear-gradient(135deg,#0066db,#5856d6);color:#ffffff;font-size:22px;font-weight:700">Lunchward</td></tr>
<tr><td style="padding:32px 24px;border-radius:0 0 20px 20px;background:#ffffff">
<h1 style="margin:0 0 8px;font-size:24px">${heading}</h1>
<p style="margin:0;font-size:16px">${instruction}</p>
<p style="margin:24px 0;padding:16px 0 16px 8px;border-radius:14px;background:#e8f2ff;color:#0062cc;font-size:36px;font-weight:700;letter-spacing:8px">${code}</p>
<p style="margin:0;color:#666666;font-size:14px">${validity}</p>
</td></tr>
<tr><td style="padding:20px 24px;color:#666666;font-size:13px">${footer}</td></tr>
</table>
</body>
</html>`;
  return {
    subject,
    text: [instruction, code, validity, footer].join('\n\n'),
    html,
  };
}
