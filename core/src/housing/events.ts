export interface HousingServerEvents {
  /** Sent to the whole campus. It has no payload fields, so it reveals nothing across a block. */
  'housing.update': Record<string, never>;
}
