import escapeHtml from "lodash/escape";

import type { Language } from "../../contract/accounts";
import { SIGN_IN_CODE_LIFETIME_MINUTES } from "../../contract/limits";
import type { Mail } from "../context";
import type { Credentials } from "./sign-in-codes";

const MESSAGES = {
  pt: {
    subject: "é o seu código do Verbete",
    heading: "Seu código para entrar",
    instruction: `Digite este código no Verbete. Ele vale por ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos e só funciona uma vez.`,
    linkIntroduction: "Se preferir, entre sem digitar:",
    button: "Entrar no Verbete",
    footer: "Não pediu este código? Pode ignorar este e-mail: sem ele, ninguém entra na sua conta.",
  },
  en: {
    subject: "is your Verbete code",
    heading: "Your sign-in code",
    instruction: `Type this code in Verbete. It lasts ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes and works only once.`,
    linkIntroduction: "Or sign in without typing:",
    button: "Sign in to Verbete",
    footer: "Didn't ask for this code? You can ignore this e-mail: nobody can sign in without it.",
  },
};

// Mail clients need tables and inline styles. Those that read the style element get the dark theme.
function renderHtml(code: string, link: string, language: Language): string {
  const messages = MESSAGES[language];
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>${messages.heading}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #1A1611 !important; color: #EEE7D9 !important; }
      .card { background: #29231B !important; }
      .muted { color: #B5A78C !important; }
      .tile { background: #332C22 !important; color: #9DBBEA !important; border-color: #9DBBEA !important; }
      .button { background: #DB9672 !important; color: #1A1611 !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #ECE7DB;">
  <table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="background: #ECE7DB; color: #332D24;">
    <tr><td align="center" style="padding: 32px 20px;">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 460px; text-align: center; font: 17px/1.5 'Source Serif 4', Georgia, serif;">
        <tr><td style="padding-bottom: 20px; font-size: 26px; font-weight: 600;">Verbete</td></tr>
        <tr><td class="card" style="padding: 32px 20px; border-radius: 16px; background: #F7F4EB;">
          <h1 style="margin: 0 0 8px; font-size: 22px; font-weight: 600;">${messages.heading}</h1>
          <p style="margin: 0 0 24px;">${messages.instruction}</p>
          <p class="tile" style="display: inline-block; margin: 0; padding: 10px 14px 10px 22px; border: 4px double #27508F; border-radius: 10px; background: #FFFDF7; color: #27508F; font: 600 36px/1.3 'Source Serif 4', 'Times New Roman', serif; letter-spacing: 8px;">${code}</p>
          <p class="muted" style="margin: 24px 0 12px; color: #6A5C46; font-size: 15px;">${messages.linkIntroduction}</p>
          <a class="button" href="${escapeHtml(link)}" style="display: inline-block; padding: 12px 28px; border-radius: 999px; background: #9A4F36; color: #FFFDF7; font-weight: 600; text-decoration: none;">${messages.button}</a>
        </td></tr>
        <tr><td class="muted" style="padding: 20px 20px 0; color: #6A5C46; font-size: 13px;">${messages.footer}</td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>`;
}

function renderText(code: string, link: string, language: Language): string {
  const { heading, instruction, linkIntroduction, footer } = MESSAGES[language];
  return [`${heading}: ${code}`, instruction, `${linkIntroduction}\n${link}`, footer].join("\n\n");
}

export function createSignInMail(
  { email, code }: Credentials,
  language: Language,
  publicUrl: string,
): Mail {
  // A fragment is never sent to a server, so it reaches no log and a mail scanner cannot redeem it.
  const link = `${publicUrl}/sign-in#${new URLSearchParams({ email, code }).toString()}`;
  return {
    to: email,
    subject: `${code} ${MESSAGES[language].subject}`,
    text: renderText(code, link, language),
    html: renderHtml(code, link, language),
  };
}
