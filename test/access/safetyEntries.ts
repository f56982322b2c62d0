import { moderationEndpoints, safetyEndpoints } from '@quadside/core/moderation';
import { reviewEndpoints } from '@quadside/core/reviews';
import { buildInput, type RouteEntry } from './entry';
import type { Records } from './records';

function buildReportInput(type: string, { id }: { id: string }) {
  return { body: { target: { type, id }, reason: 'scam', note: '' } };
}

export function listSafetyEntries(records: Records): RouteEntry[] {
  const { owner, sale, completedOrder, action } = records;
  const [dispute] = records.disputedOrder.disputes;
  const reason = 'Checked.';
  return [
    [reviewEndpoints.getOrderReviews, 'privateRecord', buildInput(completedOrder)],
    [
      reviewEndpoints.createReview,
      'privateRecord',
      buildInput(completedOrder, { stars: 5, text: '' }),
    ],
    [reviewEndpoints.getMemberProfile, 'campusRecord', buildInput(owner)],
    [reviewEndpoints.listMemberReviews, 'campusRecord', buildInput(owner)],

    [safetyEndpoints.createReport, 'campusRecordAcrossBlock', buildReportInput('user', owner)],
    [safetyEndpoints.createReport, 'campusRecordAcrossBlock', buildReportInput('listing', sale)],
    [
      safetyEndpoints.createReport,
      'campusRecordAcrossBlock',
      buildReportInput('housing', records.housing),
    ],
    [
      safetyEndpoints.createReport,
      'campusRecordAcrossBlock',
      buildReportInput('request', records.request),
    ],
    [safetyEndpoints.createReport, 'privateRecord', buildReportInput('message', records.message)],
    [safetyEndpoints.blockMember, 'campusRecordAcrossBlock', buildInput(owner)],
    [safetyEndpoints.unblockMember, 'anyMember', buildInput(owner)],
    [safetyEndpoints.listBlockedMembers, 'anyMember'],
    [safetyEndpoints.getSuspension, 'anySession'],

    [moderationEndpoints.getOverview, 'moderatorList'],
    [moderationEndpoints.listReportCases, 'moderatorList'],
    [moderationEndpoints.listDisputes, 'moderatorList'],
    [moderationEndpoints.listFailingTransfers, 'moderatorList'],
    [moderationEndpoints.listActions, 'moderatorList'],
    [moderationEndpoints.getReportCase, 'moderatorRecord', buildInput(sale)],
    [moderationEndpoints.getDisputedOrder, 'moderatorRecord', buildInput(dispute)],
    [moderationEndpoints.listDisputeMessages, 'moderatorRecord', buildInput(dispute)],
    [moderationEndpoints.undoAction, 'moderatorRecord', buildInput(action, { reason })],
    [
      moderationEndpoints.decideReportCase,
      'moderatorRecord',
      buildInput(sale, { action: 'hide', reason }),
    ],
    [
      moderationEndpoints.decideDispute,
      'moderatorRecord',
      buildInput(dispute, { decision: { type: 'refund' }, reason }),
    ],
  ];
}
