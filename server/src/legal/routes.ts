import {
  ACCOUNT_DELETION_GUIDE,
  COMMUNITY_RULES,
  legalEndpoints,
  PRIVACY_NOTICE,
} from '@quadside/core/legal';
import type { Context } from '../context';
import { sendPage } from '../platform/htmlPage';
import type { Registry } from '../registry';
import { buildLegalPage } from './legalPage';

export function registerLegal(registry: Registry, context: Context): void {
  const { contactEmail } = context.settings;

  registry.addRoute(legalEndpoints.getContact, async () => ({ email: contactEmail }));
  registry.addRawRoute(legalEndpoints.getPrivacyPage, (_input, reply) =>
    sendPage(reply, buildLegalPage(PRIVACY_NOTICE, contactEmail)),
  );
  registry.addRawRoute(legalEndpoints.getRulesPage, (_input, reply) =>
    sendPage(reply, buildLegalPage(COMMUNITY_RULES, contactEmail)),
  );
  registry.addRawRoute(legalEndpoints.getAccountDeletionPage, (_input, reply) =>
    sendPage(reply, buildLegalPage(ACCOUNT_DELETION_GUIDE, contactEmail)),
  );
}
