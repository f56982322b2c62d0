import { z } from 'zod';
import { memberSummarySchema } from '../accounts';
import { meetSpotSchema } from '../campuses';
import { calendarDateSchema, idSchema, timestampSchema } from '../common';
import { photoSchema } from '../media';
// Imported by file, because the index of `orders` imports this module.
import { ORDER_STATUSES } from '../orders/status';
import { CATEGORIES, CONDITIONS, LISTING_STATUSES, LISTING_TYPES } from './attributes';

export const ownListingStatusSchema = z.enum(LISTING_STATUSES).exclude(['deleted']);

/** A listing as its owner manages it. Any nullable value can be missing from a draft. */
export const ownListingSchema = z.object({
  id: idSchema,
  type: z.enum(LISTING_TYPES),
  status: z.enum(LISTING_STATUSES),
  title: z.string(),
  description: z.string(),
  category: z.enum(CATEGORIES).nullable(),
  condition: z.enum(CONDITIONS).nullable(),
  courseCode: z.string().nullable(),
  isbn: z.string().nullable(),
  /** The sale price, or the daily rate of a rental. */
  unitPriceCents: z.int().nullable(),
  /** This and the day limits are null for a sale. */
  depositCents: z.int().nullable(),
  minDays: z.int().nullable(),
  maxDays: z.int().nullable(),
  photos: z.array(photoSchema),
  meetSpot: meetSpotSchema.nullable(),
  publishedAt: timestampSchema.nullable(),
});

export const editableListingSchema = ownListingSchema.extend({
  blockedDates: z.array(calendarDateSchema),
});

/** A published listing, as one member sees it. */
export const listingDetailSchema = ownListingSchema.extend({
  category: z.enum(CATEGORIES),
  condition: z.enum(CONDITIONS),
  unitPriceCents: z.int(),
  meetSpot: meetSpotSchema,
  publishedAt: timestampSchema,
  owner: memberSummarySchema,
  /** Another member's checkout holds this sale. */
  isHeldByOther: z.boolean(),
  /** The rental is past its return date, so it takes no new bookings. */
  isOverdue: z.boolean(),
  /** The price of the viewer's accepted offer. */
  agreedPriceCents: z.int().nullable(),
  /** The viewer's latest open order: as the buyer, or as the seller of a reserved sale. */
  viewerOrder: z.object({ id: idSchema, status: z.enum(ORDER_STATUSES) }).nullable(),
});

const dateRangeSchema = z.object({ startDate: calendarDateSchema, endDate: calendarDateSchema });

const bookingSchema = dateRangeSchema.extend({ orderId: idSchema, renter: memberSummarySchema });

export const availabilitySchema = z.object({
  blockedDates: z.array(calendarDateSchema),
  bookedRanges: z.array(dateRangeSchema),
  /** The paid bookings. It is empty for everyone but the owner. */
  bookings: z.array(bookingSchema),
});

export type OwnListingStatus = z.infer<typeof ownListingStatusSchema>;
export type OwnListing = z.infer<typeof ownListingSchema>;
export type EditableListing = z.infer<typeof editableListingSchema>;
export type ListingDetail = z.infer<typeof listingDetailSchema>;
export type Booking = z.infer<typeof bookingSchema>;
export type Availability = z.infer<typeof availabilitySchema>;
