import type { User } from '@inhopp/contract/directory';
import type { Mail } from './mail';

export type Recipient = Pick<User, 'name' | 'email' | 'language'>;

interface Link {
  label: string;
  url: string;
}

export interface MailSection {
  heading: string;
  links: Link[];
}

/** A mail's content, all of it plain text. */
interface MailContent {
  subject: string;
  intro: string;
  /** What the reader is to type. */
  facts?: { label: string; value: string; large?: boolean }[];
  sections?: MailSection[];
  button?: Link;
  notes: string[];
  footLink?: Link;
}

const wording = {
  en: { greeting: (name: string) => `Hi ${name},`, signature: 'Inhopp · Every class has a coach.' },
  sv: {
    greeting: (name: string) => `Hej ${name}!`,
    signature: 'Inhopp · Varje pass har en instruktör.',
  },
};

const escape = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

// Mail programs drop style sheets and web fonts, and many lay out only tables.
const font = "font-family:ui-rounded,'Nunito','Segoe UI',Helvetica,Arial,sans-serif";
const styles = {
  page: `background:#F5F7FB;color:#2B3140;font-size:16px;line-height:1.5;${font}`,
  card: 'max-width:520px;text-align:left;table-layout:fixed;overflow-wrap:break-word',
  brand:
    'background:#0A72CC;color:#FFFFFF;padding:20px 24px;border-radius:20px 20px 0 0;font-size:26px;font-weight:800',
  body: 'background:#FFFFFF;padding:24px 24px 12px;border:1px solid #E8EBF2;border-top:0;border-radius:0 0 20px 20px',
  heading: 'margin:0 0 16px;font-size:22px;line-height:1.25',
  paragraph: 'margin:0 0 16px',
  facts: 'margin:0 0 20px;padding:16px 16px 4px;background:#E2F3FE;border-radius:16px',
  label: 'color:#0859A0;font-size:13px;font-weight:700',
  value: 'margin-bottom:12px;font-weight:700',
  largeValue: 'margin-bottom:12px;font:700 24px/1.4 ui-monospace,Menlo,Consolas,monospace',
  sectionHeading: 'margin:20px 0 8px;font-size:16px',
  row: 'display:block;margin:0 0 8px;padding:12px 16px;background:#E2F3FE;border-radius:16px;color:#0859A0;font-weight:700',
  sections: 'margin:0 0 20px',
  footLink: 'display:block;margin:0 0 12px;color:#0859A0;font-size:14px',
  button:
    'display:block;margin:0 0 20px;padding:14px;background:#5BCB14;border-bottom:4px solid #46A10B;border-radius:16px;color:#123D04;font-weight:800;text-align:center;text-decoration:none;text-transform:uppercase',
  note: 'margin:0 0 12px;color:#5F687A;font-size:14px',
  footer: 'padding:16px;color:#5F687A;font-size:13px;text-align:center',
};

const element = (tag: string, style: keyof typeof styles, text: string): string =>
  `<${tag} style="${styles[style]}">${escape(text)}</${tag}>`;

const anchor = (style: keyof typeof styles, { label, url }: Link): string =>
  `<a href="${escape(url)}" style="${styles[style]}">${escape(label)}</a>`;

const linkText = ({ label, url }: Link): string => `${label}: ${url}`;

function asHtml({ name, language }: Recipient, mail: MailContent): string {
  const { subject, intro, facts, sections, button, notes, footLink } = mail;
  const sectionLines = sections?.flatMap(({ heading, links }) => [
    heading === subject ? '' : element('h2', 'sectionHeading', heading),
    ...links.map((link) => anchor('row', link)),
  ]);
  const factLines = facts?.flatMap(({ label, value, large }) => [
    element('div', 'label', label),
    element('div', large ? 'largeValue' : 'value', value),
  ]);
  const content = [
    element('h1', 'heading', subject),
    element('p', 'paragraph', wording[language].greeting(name)),
    element('p', 'paragraph', intro),
    factLines && `<div style="${styles.facts}">${factLines.join('\n')}</div>`,
    sectionLines && `<div style="${styles.sections}">${sectionLines.join('\n')}</div>`,
    button && anchor('button', button),
    ...notes.map((note) => element('p', 'note', note)),
    footLink && anchor('footLink', footLink),
  ];
  const table = 'table role="presentation" width="100%" cellspacing="0" cellpadding="0"';
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(subject)}</title>
</head>
<body style="margin:0;${styles.page}">
<${table} style="${styles.page}"><tr><td align="center" style="padding:24px 12px">
<${table} style="${styles.card}">
<tr>${element('td', 'brand', 'Inhopp')}</tr>
<tr><td style="${styles.body}">${content.join('\n')}</td></tr>
<tr>${element('td', 'footer', wording[language].signature)}</tr>
</table>
</td></tr></table>
</body>
</html>`;
}

function asText(
  { name, language }: Recipient,
  { intro, facts, sections = [], button, notes, footLink }: MailContent,
): string {
  const paragraphs = [
    wording[language].greeting(name),
    intro,
    facts?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    ...sections.map(({ heading, links }) => [heading, ...links.map(linkText)].join('\n')),
    button && linkText(button),
    ...notes,
    footLink && linkText(footLink),
    wording[language].signature,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function composeMail(recipient: Recipient, mail: MailContent): Mail {
  return {
    to: { name: recipient.name, address: recipient.email },
    subject: mail.subject,
    text: asText(recipient, mail),
    html: asHtml(recipient, mail),
  };
}
