import type { Slip } from '@inhopp/contract/invites';
import { limits } from '@inhopp/contract/limits';
import { currentLanguage, t } from '@/i18n';
import { printPage } from '@/services/print';
import { serverAddress } from '@/store/server';
import { colors } from '@/theme';
import { html, type Html } from '@/utils/printout';

const css = `
  body { color: ${colors.text}; font-size: 0 }
  section {
    display: inline-block; width: 50%; min-height: 64mm; padding: 6mm; vertical-align: top;
    font-size: 10pt; border: 1px dashed ${colors.muted}; break-inside: avoid;
  }
  h2, p, dd { margin: 0 }
  h2 { font-size: 14pt }
  dl { margin: 2mm 0 }
  dt { margin-top: 1.5mm }
  dt, small { font-size: 8pt; color: ${colors.muted} }
  code { font: bold 15pt ui-monospace, monospace }`;

/** In the coach's own language. */
function slipOf({ name, email, temporaryPassword, language: lng }: Slip, chain: string): Html {
  return html`<section lang="${lng}">
    <h2>${name}</h2>
    <p>${t('invites.slip.welcome', { lng, chain })}</p>
    <dl>
      <dt>${t('invites.slip.address', { lng })}</dt>
      <dd>${serverAddress()}</dd>
      <dt>${t('signIn.email', { lng })}</dt>
      <dd>${email}</dd>
      <dt>${t('coaches.handover.no_mail.title', { lng })}</dt>
      <dd><code>${temporaryPassword}</code></dd>
    </dl>
    <small>${t('invites.slip.lasts', { lng, days: limits.temporaryPasswordDays })}</small>
  </section>`;
}

export const printSlips = (slips: Slip[], chain: string): Promise<void> =>
  printPage({
    title: t('invites.slips.title'),
    language: currentLanguage(),
    css,
    body: html`${slips.map((slip) => slipOf(slip, chain))}`,
  });
