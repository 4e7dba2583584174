import { createAnonymousAccount, getAccount } from './auth/accounts';
import { deleteAccount } from './auth/delete-account';
import { requestSignInCode, verifySignInCode } from './auth/sign-in';
import { queryRows } from './database/query';
import { registerDevice } from './devices/devices';
import type { RouteHandlers } from './http/router';
import { activatePremium } from './premium/purchases';
import { acknowledgeAlert, sendTestAlert } from './sessions/alerts';
import { recordPost } from './sessions/boat-posts';
import { createSession, endSession, setRememberReceivers } from './sessions/lifecycle';
import { joinSession, leaveSession, removeReceiver } from './sessions/receivers';
import { getSession, listSessions } from './sessions/views';
import { getPointForecast } from './weather/point-forecast';

export const ROUTE_HANDLERS: RouteHandlers = {
  getHealth: async ({ database }) => {
    await queryRows(database, 'SELECT 1');
    return { status: 'ok' };
  },

  createAnonymousAccount: (context, { ipAddress }) => createAnonymousAccount(context, ipAddress),
  requestSignInCode: (context, { caller, body, ipAddress }) =>
    requestSignInCode(context, caller, { ...body, ipAddress }),
  verifySignInCode: async (context, { caller, body }) => {
    const uid = await verifySignInCode(context, caller, body);
    return { ...(await getAccount(context, uid)), token: caller.token };
  },
  getAccount: (context, { caller }) => getAccount(context, caller.uid),
  deleteAccount: (context, { caller }) => deleteAccount(context, caller.uid),
  registerDevice: (context, { caller, body }) => registerDevice(context, caller, body),
  activatePremium: (context, { caller, body }) => activatePremium(context, caller, body.receipt),

  createSession: (context, { caller, body }) => createSession(context, caller, body),
  listSessions: async (context, { caller }) => ({ sessions: await listSessions(context, caller) }),
  getSession: (context, { caller, params }) => getSession(context, caller, params.code),
  updateSession: (context, { caller, params, body }) => setRememberReceivers(context, caller, { ...params, ...body }),
  endSession: (context, { caller, params }) => endSession(context, caller, params.code),
  postFix: (context, { caller, params, body }) => recordPost(context, caller, params.code, body),
  postStatus: (context, { caller, params, body }) => recordPost(context, caller, params.code, body),
  joinSession: async (context, { caller, params, body, ipAddress }) => {
    await joinSession(context, caller, { ...params, ...body, ipAddress });
    return getSession(context, caller, params.code);
  },
  leaveSession: (context, { caller, params }) => leaveSession(context, caller, params.code),
  removeReceiver: (context, { caller, params }) => removeReceiver(context, caller, params),
  sendTestAlert: (context, { caller, params }) => sendTestAlert(context, caller, params.code),
  acknowledgeAlert: (context, { caller, params }) => acknowledgeAlert(context, caller, params),

  getWeather: (context, { caller, query }) => getPointForecast(context, caller, query),
};
