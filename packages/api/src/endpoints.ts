import * as v from 'valibot';
import {
  accountSchema,
  activationRequestSchema,
  credentialsSchema,
  deviceRequestSchema,
  emailSchema,
  entitlementSchema,
  signInCodeSchema,
  signInResponseSchema,
} from './accounts';
import { displayNameSchema, uuidSchema } from './fields';
import {
  createSessionRequestSchema,
  fixRequestSchema,
  remoteSessionSchema,
  sessionCodeSchema,
  sessionSummarySchema,
  statusRequestSchema,
} from './sessions';
import { weatherQuerySchema, weatherResponseSchema } from './weather';

export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** A segment that starts with a colon names an entry of params. */
  readonly path: string;
  readonly summary: string;
  /** true: the endpoint needs no bearer token. */
  readonly isPublic?: boolean;
  readonly params?: v.GenericSchema;
  readonly query?: v.GenericSchema;
  readonly body?: v.GenericSchema;
  /** The body of the 200 response. An endpoint without one answers 204. */
  readonly response?: v.GenericSchema;
}

const sessionParamsSchema = v.object({ code: sessionCodeSchema });

export const ENDPOINTS = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    isPublic: true,
    response: v.object({ status: v.literal('ok') }),
  },
  createAnonymousAccount: {
    method: 'POST',
    path: '/auth/anonymous',
    summary: 'Create an anonymous account, and the token that identifies this phone',
    isPublic: true,
    response: credentialsSchema,
  },
  requestSignInCode: {
    method: 'POST',
    path: '/auth/email/request',
    summary: 'Send a sign-in code by e-mail',
    body: v.object({ email: emailSchema }),
  },
  verifySignInCode: {
    method: 'POST',
    path: '/auth/email/verify',
    summary: "Move this phone to the address's account; the token stays valid and the uid can change",
    body: v.object({ email: emailSchema, code: signInCodeSchema }),
    response: signInResponseSchema,
  },
  getAccount: { method: 'GET', path: '/me', summary: 'Read the account and its entitlement', response: accountSchema },
  deleteAccount: { method: 'DELETE', path: '/me', summary: 'Delete the account with all its rows and jobs' },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: "Set this phone's push token",
    body: deviceRequestSchema,
  },
  activatePremium: {
    method: 'POST',
    path: '/premium/activate',
    summary: 'Verify a new or restored purchase with its store',
    body: activationRequestSchema,
    response: entitlementSchema,
  },
  createSession: {
    method: 'POST',
    path: '/sessions',
    summary: 'Share an anchor watch (Premium)',
    body: createSessionRequestSchema,
    response: v.object({ code: v.string() }),
  },
  listSessions: {
    method: 'GET',
    path: '/sessions',
    summary: 'List the sessions that this phone created or receives, open ones first, then newest first',
    response: v.object({ sessions: v.array(sessionSummarySchema) }),
  },
  getSession: {
    method: 'GET',
    path: '/sessions/:code',
    summary: 'Read a session (owner or receiver)',
    params: sessionParamsSchema,
    response: remoteSessionSchema,
  },
  updateSession: {
    method: 'PATCH',
    path: '/sessions/:code',
    summary: "Set whether the phone's next session starts with this session's receivers (owner)",
    params: sessionParamsSchema,
    body: v.object({ rememberReceivers: v.boolean() }),
  },
  endSession: {
    method: 'DELETE',
    path: '/sessions/:code',
    summary: 'End the watch and erase its positions (owner); idempotent',
    params: sessionParamsSchema,
  },
  postFix: {
    method: 'POST',
    path: '/sessions/:code/fix',
    summary: "Report the boat's position, state and alarms (owner)",
    params: sessionParamsSchema,
    body: fixRequestSchema,
  },
  postStatus: {
    method: 'POST',
    path: '/sessions/:code/status',
    summary: 'Report the state and alarms of a boat that has no fix to post (owner)',
    params: sessionParamsSchema,
    body: statusRequestSchema,
  },
  joinSession: {
    method: 'POST',
    path: '/sessions/:code/join',
    summary: 'Make this phone a receiver; idempotent',
    params: sessionParamsSchema,
    body: v.optional(v.object({ name: v.nullish(displayNameSchema) }), {}),
    response: remoteSessionSchema,
  },
  leaveSession: {
    method: 'POST',
    path: '/sessions/:code/leave',
    summary: 'Stop being a receiver, also a remembered one; idempotent',
    params: sessionParamsSchema,
  },
  removeReceiver: {
    method: 'DELETE',
    path: '/sessions/:code/receivers/:receiverId',
    summary: 'Remove a receiver (owner); idempotent',
    params: v.object({ code: sessionCodeSchema, receiverId: uuidSchema }),
  },
  sendTestAlert: {
    method: 'POST',
    path: '/sessions/:code/test-alert',
    summary: 'Send a test alert: from the owner to every receiver, from a receiver to itself',
    params: sessionParamsSchema,
    response: v.object({ alertId: v.string(), pushCount: v.number() }),
  },
  acknowledgeAlert: {
    method: 'POST',
    path: '/sessions/:code/alerts/:alertId/acknowledge',
    summary: "Acknowledge an alert for this phone alone, which stops the alert's repeats (receiver); idempotent",
    params: v.object({ code: sessionCodeSchema, alertId: uuidSchema }),
  },
  getWeather: {
    method: 'GET',
    path: '/weather',
    summary: 'Read the hourly forecast for a position',
    query: weatherQuerySchema,
    response: weatherResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;

type Endpoints = typeof ENDPOINTS;
type RequestPart<Name extends EndpointName> = keyof Endpoints[Name] & ('params' | 'query' | 'body');

export type EndpointName = keyof Endpoints;

/** The params, query and body that a client passes. */
export type EndpointInput<Name extends EndpointName> = {
  readonly [Part in RequestPart<Name>]: v.InferInput<Extract<Endpoints[Name][Part], v.GenericSchema>>;
};

/** The params, query and body after validation. */
export type EndpointRequest<Name extends EndpointName> = {
  readonly [Part in RequestPart<Name>]: v.InferOutput<Extract<Endpoints[Name][Part], v.GenericSchema>>;
};

export type EndpointResponse<Name extends EndpointName> = Endpoints[Name] extends {
  response: infer Schema extends v.GenericSchema;
}
  ? v.InferOutput<Schema>
  : void;
