import { idSchema } from '@quadside/core/common';
import { z } from 'zod';
import { defineJob } from '../platform/jobs';

const userPayloadSchema = z.object({ userId: idSchema });

/** Enqueued by the operator for a user who asks by email, such as one who can no longer sign in. */
export const deleteAccountJob = defineJob('delete_account', userPayloadSchema);

export const removeSavedCardsJob = defineJob('remove_saved_cards', userPayloadSchema);
