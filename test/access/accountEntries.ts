import { accountEndpoints } from '@quadside/core/accounts';
import { campusEndpoints } from '@quadside/core/campuses';
import { legalEndpoints } from '@quadside/core/legal';
import { mediaEndpoints } from '@quadside/core/media';
import { notificationEndpoints } from '@quadside/core/notifications';
import { signInEndpoints } from '@quadside/core/signIn';
import { healthEndpoints } from '@quadside/server/transport/healthRoutes';
import { openApiEndpoint } from '@quadside/server/transport/openApi';
import { createJpeg } from '../support/apiClient';
import type { RouteEntry } from './entry';
import type { Records } from './records';

const PROFILE = { displayName: 'Sam Lee', programme: '', photoId: null };

export async function listAccountEntries({
  owner,
  sale,
  chatPhoto,
}: Records): Promise<RouteEntry[]> {
  const upload = new FormData();
  upload.append('file', new Blob([await createJpeg()], { type: 'image/jpeg' }), 'a.jpg');
  const unsubscribeInput = { params: { token: owner.unsubscribeToken, kind: 'alert' } };

  return [
    [healthEndpoints.checkHealth, 'public'],
    [healthEndpoints.checkReadiness, 'public'],
    [openApiEndpoint, 'public'],
    [campusEndpoints.listCampuses, 'public'],
    [legalEndpoints.getContact, 'public'],
    [legalEndpoints.getPrivacyPage, 'public'],
    [legalEndpoints.getRulesPage, 'public'],
    [legalEndpoints.getAccountDeletionPage, 'public'],

    [signInEndpoints.getSamlMetadata, 'public'],
    [signInEndpoints.startSignIn, 'signInStep'],
    [signInEndpoints.receiveOidcResponse, 'signInStep'],
    [signInEndpoints.receiveSamlResponse, 'signInStep'],
    [signInEndpoints.completeSignIn, 'signInStep'],
    [signInEndpoints.sendEmailCode, 'signInStep'],
    [signInEndpoints.confirmEmailCode, 'signInStep'],

    [accountEndpoints.getAccount, 'anySession'],
    [accountEndpoints.exportData, 'anySession'],
    [accountEndpoints.deleteAccount, 'anySession'],
    [accountEndpoints.signOut, 'anySession'],
    [accountEndpoints.setUpProfile, 'anyMember', { body: { ...PROFILE, acceptsRules: true } }],
    [accountEndpoints.updateProfile, 'anyMember', { body: PROFILE }],

    [mediaEndpoints.uploadPhoto, 'anyMember', { query: { visibility: 'public' }, body: upload }],
    [mediaEndpoints.getPublicPhoto, 'public', { params: { id: sale.photos[0].id, size: 'full' } }],
    [
      mediaEndpoints.getPrivatePhoto,
      'privateSessionRecord',
      { params: { id: chatPhoto.id, size: 'full' } },
    ],

    [notificationEndpoints.listNotifications, 'anyMember'],
    [notificationEndpoints.countUnread, 'anyMember'],
    [notificationEndpoints.markRead, 'anyMember', { body: { until: owner.createdAt } }],
    [notificationEndpoints.getSettings, 'anyMember'],
    [
      notificationEndpoints.updateSettings,
      'anyMember',
      { params: { kind: 'alert' }, body: { push: false, email: false } },
    ],
    [notificationEndpoints.getUnsubscribePage, 'public', unsubscribeInput],
    [notificationEndpoints.unsubscribe, 'public', unsubscribeInput],
  ];
}
