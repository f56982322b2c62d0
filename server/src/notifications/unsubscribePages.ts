import {
  NOTIFICATION_KIND_LABELS,
  type OptionalNotificationKind,
} from '@quadside/core/notifications';
import { html } from '../platform/html';
import type { PageContent } from '../platform/htmlPage';

/** Mail scanners follow links, so the GET request shows a form and changes nothing. */
export function buildUnsubscribeFormPage(kind: OptionalNotificationKind): PageContent {
  return {
    title: 'Unsubscribe',
    body: html`<p>
        Stop emails about ${NOTIFICATION_KIND_LABELS[kind].toLowerCase()}? You'll still get
        receipts.
      </p>
      <form method="post"><button>Unsubscribe</button></form>`,
  };
}

export function buildUnsubscribedPage(kind: OptionalNotificationKind): PageContent {
  return {
    title: "You're unsubscribed",
    body: html`<p>
      We won't email you about ${NOTIFICATION_KIND_LABELS[kind].toLowerCase()}. You can turn these
      emails back on under Me, in Notifications.
    </p>`,
  };
}

export const UNKNOWN_TOKEN_PAGE: PageContent = {
  title: 'This link no longer works',
  body: html`<p>Choose which emails you get in the app, under Me, in Notifications.</p>`,
};
