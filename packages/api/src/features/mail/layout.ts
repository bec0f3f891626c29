import { brand } from '@bookstore/domain/brand';
import type { Locale } from '@bookstore/domain/locales';
import type { Letter } from '@bookstore/vendors/smtp/index';
import { html } from 'hono/html';

export interface Row {
  label: string;
  value: string;
  isStrong?: boolean;
}

export interface Content {
  subject: string;
  locale: Locale;
  heading: string;
  paragraphs: string[];
  table?: { caption: string; rows: Row[] };
  link: { label: string; url: string };
  footer: string;
}

const { background, surface, text, muted, line, accent, onAccent } = brand.colors.light;

function asText({ heading, paragraphs, table, link, footer }: Content): string {
  const rows = table
    ? [[table.caption, ...table.rows.map((row) => `${row.label}: ${row.value}`)].join('\n')]
    : [];
  return [heading, ...paragraphs, ...rows, `${link.label}: ${link.url}`, footer].join('\n\n');
}

function rowOf({ label, value, isStrong }: Row) {
  const cell = `padding:8px 0;border-top:1px solid ${line};font-weight:${isStrong ? 700 : 400}`;
  return html`<tr>
    <td style="${cell}">${label}</td>
    <td style="${cell};padding-left:16px;text-align:right;white-space:nowrap">${value}</td>
  </tr>`;
}

/** One mail as plain text and as HTML. The `html` tag escapes every value. */
export async function layOut(content: Content): Promise<Letter> {
  const { subject, locale, heading, paragraphs, table, link, footer } = content;
  const button = `display:inline-block;padding:12px 20px;border-radius:12px;background:${accent};color:${onAccent}`;
  const page = await html`<!doctype html>
    <html lang="${locale}">
      <body
        style="margin:0;padding:24px 12px;background:${background};color:${text};font:16px/1.5 Arial,sans-serif"
      >
        <div style="max-width:520px;margin:auto;padding:28px;border-radius:16px;background:${surface}">
          <p style="margin:0;color:${accent};font:700 18px Georgia,serif">${brand.name}</p>
          <h1 style="font:700 26px/1.25 Georgia,serif">${heading}</h1>
          ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
          ${
            table &&
            html`<table style="width:100%;border-collapse:collapse">
              <caption style="padding:8px 0;text-align:left;color:${muted}">
                ${table.caption}
              </caption>
              ${table.rows.map(rowOf)}
            </table>`
          }
          <p><a href="${link.url}" style="${button};text-decoration:none">${link.label}</a></p>
          <p style="margin-bottom:0;color:${muted};font-size:13px">${footer}</p>
        </div>
      </body>
    </html>`;
  return { subject, text: asText(content), html: String(page) };
}
