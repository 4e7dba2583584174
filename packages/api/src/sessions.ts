import * as v from 'valibot';
import { createOpaqueIdSchema, createRangeSchema, displayNameSchema, latitudeSchema, longitudeSchema } from './fields';

export const POST_INTERVAL_MS = 30_000;
export const STALE_AFTER_MS = 180_000;
export const MAX_RECEIVER_COUNT = 5;
export const MAX_ALARMS_PER_POST = 20;
export const SESSION_CODE_LENGTH = 6;

const ALARM_CAUSES = [
  'anchor_drag',
  'gps_lost',
  'drag_warning',
  'shallow_water',
  'high_wind',
  'instruments_lost',
  'low_battery',
] as const;
export const ALERT_TYPES = [...ALARM_CAUSES, 'boat_silent', 'test'] as const;
export const END_REASONS = ['ended', 'expired'] as const;

/** Accepts a code as typed: any letter case, with spaces or hyphens. */
export const sessionCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, '').toUpperCase()),
  v.regex(new RegExp(`^[A-Z0-9]{${SESSION_CODE_LENGTH}}$`), `must be ${SESSION_CODE_LENGTH} letters and digits`),
);

// The ranges are wide on purpose: a post that is refused for one odd reading would also lose its alarm.
const ageMsSchema = createRangeSchema(0, 1e13);
const distanceMSchema = createRangeSchema(0, 4e7);
const alarmIdSchema = createOpaqueIdSchema(128);
const alarmCauseSchema = v.picklist(ALARM_CAUSES);
const watchStateSchema = v.picklist(['idle', 'armed', 'alarming', 'ended']);
const positionSchema = v.object({ lat: latitudeSchema, lon: longitudeSchema });

const boatAlarmSchema = v.object({
  /** Chosen by the boat. Receivers are alerted once for each pair of alarmId and cause, however often it is posted. */
  alarmId: alarmIdSchema,
  cause: alarmCauseSchema,
  /** false once the cause has cleared. A cleared alarm may be omitted after one successful post. */
  isActive: v.optional(v.boolean(), true),
  /** Acknowledged aboard. */
  isAcknowledged: v.optional(v.boolean(), false),
  /** Time since the alarm was raised. */
  ageMs: v.optional(ageMsSchema, 0),
  /** Distance from the anchor when the alarm was raised; by default that of the latest fix. */
  distanceM: v.nullish(distanceMSchema),
});

/** anchor and radiusM keep their stored values when omitted; every other field describes this post alone. */
export const statusRequestSchema = v.object({
  state: watchStateSchema,
  anchor: v.nullish(positionSchema),
  radiusM: v.nullish(createRangeSchema(1, 10_000)),
  batteryLevel: v.nullish(createRangeSchema(0, 1)),
  isCharging: v.nullish(v.boolean()),
  depthM: v.nullish(createRangeSchema(-100, 20_000)),
  windSpeedKn: v.nullish(createRangeSchema(0, 1000)),
  /** Every active alarm, and every alarm that the server has not yet confirmed. */
  alarms: v.optional(v.pipe(v.array(boatAlarmSchema), v.maxLength(MAX_ALARMS_PER_POST))),
  /** alarmId and alarmCause are the short form of an alarms list with one item. */
  alarmId: v.nullish(alarmIdSchema),
  alarmCause: v.nullish(alarmCauseSchema),
});

export const fixRequestSchema = v.object({
  ...positionSchema.entries,
  accuracyM: distanceMSchema,
  /** The fix time, as an age at the moment of posting, so that a wrong phone clock has no effect. */
  fixAgeMs: v.optional(ageMsSchema, 0),
  ...statusRequestSchema.entries,
});

export const createSessionRequestSchema = v.optional(
  v.object({
    /** The same watchId returns the phone's open session; a different one ends it first. */
    watchId: v.optional(createOpaqueIdSchema(128)),
    vesselName: v.nullish(displayNameSchema),
    anchor: statusRequestSchema.entries.anchor,
    radiusM: statusRequestSchema.entries.radiusM,
    /** By default the previous session's value. false also discards the receivers that it remembered. */
    rememberReceivers: v.optional(v.boolean()),
  }),
  {},
);

const receiverSchema = v.object({
  id: v.string(),
  name: v.nullable(v.string()),
  platform: v.nullable(v.picklist(['android', 'ios'])),
  /** false: the phone has no device token, and learns of an alert only by polling. */
  canReceivePush: v.boolean(),
  /** Time since this receiver last read the session. */
  lastSeenAgeMs: v.number(),
});

const alertSchema = v.object({
  /** Equal to the id in the data of every push for this alert. */
  id: v.string(),
  type: v.picklist(ALERT_TYPES),
  ageMs: v.number(),
  distanceM: v.nullable(v.number()),
  /** The cause has not cleared. Always false for a test alert. */
  isActive: v.boolean(),
  isAcknowledgedAboard: v.boolean(),
  /** The calling phone has acknowledged this alert. */
  isAcknowledged: v.boolean(),
  acknowledgedReceiverIds: v.array(v.string()),
});

export const sessionSummarySchema = v.object({
  code: v.string(),
  /** receiver if the calling phone has joined, also when it shares the owner's account. */
  role: v.picklist(['owner', 'receiver']),
  vesselName: v.nullable(v.string()),
  /** idle until the first post. */
  state: watchStateSchema,
  rememberReceivers: v.boolean(),
});

/** Every age is measured on the server's clock at the time of the response. */
export const remoteSessionSchema = v.object({
  ...sessionSummarySchema.entries,
  endReason: v.nullable(v.picklist(END_REASONS)),
  updatedAt: v.string(),
  updateAgeMs: v.number(),
  isStale: v.boolean(),
  lastFix: v.nullable(v.object({ ...positionSchema.entries, accuracyM: v.number(), ageMs: v.number() })),
  anchor: v.nullable(positionSchema),
  radiusM: v.nullable(v.number()),
  distanceM: v.nullable(v.number()),
  batteryLevel: v.nullable(v.number()),
  isCharging: v.nullable(v.boolean()),
  depthM: v.nullable(v.number()),
  windSpeedKn: v.nullable(v.number()),
  /** Causes that have not cleared, whether or not they were acknowledged aboard. */
  activeCauses: v.array(alarmCauseSchema),
  /** Newest first. A receiver gets the active alerts and those recorded since it joined. */
  alerts: v.array(alertSchema),
  /** The owner gets every receiver; a receiver gets itself. */
  receivers: v.array(receiverSchema),
});

export type AlarmCause = (typeof ALARM_CAUSES)[number];
export type AlertType = (typeof ALERT_TYPES)[number];
export type BoatAlarm = v.InferOutput<typeof boatAlarmSchema>;
export type RemoteAlert = v.InferOutput<typeof alertSchema>;
export type RemoteReceiver = v.InferOutput<typeof receiverSchema>;
export type RemoteSession = v.InferOutput<typeof remoteSessionSchema>;
export type SessionSummary = v.InferOutput<typeof sessionSummarySchema>;
