import { z } from 'zod';
import { createTextSchema, idSchema } from '../common';

/** The display name that a deleted account has on orders, threads and reviews. */
export const DELETED_MEMBER_NAME = 'Deleted member';

const VISIBLE_CHARACTER = /(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{N}]/u;

export const displayNameSchema = createTextSchema({
  maxLength: 40,
  requiredMessage: 'Enter the name that other students will see.',
})
  .regex(VISIBLE_CHARACTER, 'Include at least one letter or number.')
  .refine(
    (name) => name.toLowerCase() !== DELETED_MEMBER_NAME.toLowerCase(),
    'This name is kept for deleted accounts. Choose another.',
  );

export const profileSchema = z.object({
  displayName: displayNameSchema,
  /** Blank removes the programme. */
  programme: createTextSchema({ maxLength: 60 }),
  photoId: idSchema.nullable(),
});

export const profileSetupSchema = profileSchema.extend({
  acceptsRules: z.boolean().refine(Boolean, 'Agree to the community rules to continue.'),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileSetup = z.infer<typeof profileSetupSchema>;
