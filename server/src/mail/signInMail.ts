import { MINUTE_MS, SIGN_IN_CODE_LIFE_MS } from '@wayhuddle/domain';
import type { Mail } from '../providers/types';

const INSTRUCTION = `Enter it in the app to sign in. It works once, for ${SIGN_IN_CODE_LIFE_MS / MINUTE_MS} minutes.`;
const REASSURANCE =
  'If you did not ask for it, you can ignore this e-mail. Nobody can sign in without the code.';

const SERIF = "Fraunces, Georgia, 'Times New Roman', serif";
const SANS = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const LAYOUT_TABLE = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

// Tables and inline styles are what mail programs agree on. The route line is borders, as images get blocked.
const html = (code: string) => `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>Your Wayhuddle code</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: black !important; }
      .card { background: #161616 !important; border-color: #2E2E2E !important; color: #F5F5F5 !important; }
      .code { background: #242424 !important; }
      .muted { color: #A3A3A3 !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #ECECE8;">
  <table ${LAYOUT_TABLE} class="page" style="background: #ECECE8;"><tr><td align="center" style="padding: 32px 16px;">
    <table ${LAYOUT_TABLE} style="max-width: 440px; font: 16px/24px ${SANS}; text-align: left;">
      <tr><td style="padding: 24px; border-radius: 20px; background: #0A0A0A; background-image: linear-gradient(#3A3A3A, #0A0A0A);">
        <p style="margin: 0 0 16px; font: 600 24px/32px ${SERIF}; color: #FFFFFF;">Wayhuddle</p>
        <table ${LAYOUT_TABLE} aria-hidden="true"><tr>
          <td width="40%"><div style="border-top: 3px solid #FFFFFF;"></div></td>
          <td width="14"><div style="width: 14px; height: 14px; border-radius: 7px; background: #FFFFFF;"></div></td>
          <td style="padding-left: 4px;"><div style="border-top: 3px dotted #A3A3A3;"></div></td>
        </tr></table>
      </td></tr>
      <tr><td height="12"></td></tr>
      <tr><td class="card" style="padding: 24px; border: 1px solid #D6D6D0; border-radius: 12px; background: #F6F6F3; color: #0A0A0A;">
        <h1 style="margin: 0; font: 600 20px/28px ${SERIF};">Your sign-in code</h1>
        <p class="code" style="margin: 16px 0; padding: 16px 0 16px 8px; border-radius: 8px; background: #E4E4DF; font: 600 32px/40px ${SANS}; letter-spacing: 8px; text-align: center;">${code}</p>
        <p style="margin: 0;">${INSTRUCTION}</p>
      </td></tr>
      <tr><td class="muted" style="padding: 16px 24px; font-size: 14px; line-height: 20px; color: #5C5C5C;">${REASSURANCE}</td></tr>
    </table>
  </td></tr></table>
</body>
</html>`;

export const signInMail = (code: string): Mail => ({
  subject: `${code} is your Wayhuddle code`,
  text: `Your Wayhuddle code is ${code}\n\n${INSTRUCTION}\n\n${REASSURANCE}\n`,
  html: html(code),
});
