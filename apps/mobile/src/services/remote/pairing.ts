import * as v from 'valibot';

export const pairingSchema = v.object({
  code: v.string(),
  vesselName: v.nullable(v.string()),
  /** The boat's next shared watch includes this phone. */
  isRemembered: v.boolean(),
  /** null while the watch runs. */
  endReason: v.nullable(v.picklist(['ended', 'expired', 'account_deleted', 'receiver_removed', 'unknown'])),
});

export type Pairing = v.InferOutput<typeof pairingSchema>;

export const END_MESSAGES: Readonly<Record<NonNullable<Pairing['endReason']>, string>> = {
  ended: 'The skipper ended the watch or stopped sharing it. This phone gets no more alerts from it.',
  expired: 'The boat phone was silent for too long, so the watch was closed.',
  account_deleted: 'The watch is gone: the skipper deleted the app’s data.',
  receiver_removed: 'The skipper removed this phone from the watch.',
  unknown: 'The watch is gone, or this phone was removed from it. It gets no more alerts.',
};
