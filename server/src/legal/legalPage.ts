import {
  INDEPENDENCE_DISCLAIMER,
  type LegalDocument,
  type LegalSection,
} from '@quadside/core/legal';
import { html } from '../platform/html';
import type { PageContent } from '../platform/htmlPage';

function renderSection({ heading, items }: LegalSection) {
  return html`<h2>${heading}</h2>
    <ul>
      ${items.map((item) => html`<li>${item}</li>`)}
    </ul>`;
}

export function buildLegalPage(
  { title, summary, sections }: LegalDocument,
  contactEmail: string,
): PageContent {
  return {
    title,
    body: html`<p>${summary}</p>
      ${sections.map(renderSection)}
      <h2>Contact</h2>
      <p>Write to <a href="mailto:${contactEmail}">${contactEmail}</a>.</p>
      <small>${INDEPENDENCE_DISCLAIMER}</small>`,
  };
}
