import { randomInt, randomUUID } from 'node:crypto';
import { ENDPOINTS, errorResponseSchema } from '@skipper/api';
import * as v from 'valibot';
import { DEVELOPMENT_RECEIPT } from '../../dev/development-receipt';

export const ANCHOR = { lat: 43.7, lon: 7.3 };
export const HOLDING_FIX = { lat: 43.7001, lon: 7.3, accuracyM: 5, state: 'armed' };
/** 62 m north of ANCHOR. */
export const DRAGGING_FIX = { lat: 43.700558, lon: 7.3, accuracyM: 5, state: 'alarming' };

/**
 * Calls an endpoint, and validates the response against the endpoint's schema or the error schema.
 * ipAddress is only the text of X-Forwarded-For: every request goes to server.url.
 */
export async function callEndpoint(server, name, { token, ipAddress, params = {}, query, body } = {}) {
  const endpoint = ENDPOINTS[name];
  const path = endpoint.path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key]));
  const response = await fetch(`${server.url}${path}${query ? `?${new URLSearchParams(query)}` : ''}`, {
    method: endpoint.method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(ipAddress && { 'x-forwarded-for': ipAddress }),
    },
    body: JSON.stringify(body),
  });
  const { status, ok, headers } = response;
  const result = status === 204 ? {} : v.parse(ok ? endpoint.response : errorResponseSchema, await response.json());
  return { status, headers, body: result, errorCode: ok ? undefined : result.code };
}

/** Creates an anonymous account. With a platform, it also registers a device token. */
export async function createPhone(server, { platform, ipAddress, ...deviceOptions } = {}) {
  ipAddress ??= `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`;
  const { body: credentials } = await callEndpoint(server, 'createAnonymousAccount', { ipAddress });
  const phone = {
    ...credentials,
    server,
    deviceToken: randomUUID(),
    /** Returns the status and body of any response. */
    sendRequest: (name, request) => callEndpoint(phone.server, name, { token: phone.token, ipAddress, ...request }),
    /** Returns the body of a successful response, and throws on an error response. */
    async callApi(name, request) {
      const response = await phone.sendRequest(name, request);
      if (response.errorCode) throw new Error(`${name} failed: ${JSON.stringify(response.body)}`);
      return response.body;
    },
  };
  if (platform) {
    await phone.callApi('registerDevice', { body: { deviceToken: phone.deviceToken, platform, ...deviceOptions } });
  }
  return phone;
}

export async function createPremiumPhone(server, options) {
  const phone = await createPhone(server, options);
  await phone.callApi('activatePremium', { body: { receipt: DEVELOPMENT_RECEIPT } });
  return phone;
}

/** Creates an armed session with one receiver for each of platforms. */
export async function createWatch(server, platforms = ['android'], sessionOptions = {}) {
  const boat = await createPremiumPhone(server);
  const params = await boat.callApi('createSession', { body: { anchor: ANCHOR, radiusM: 40, ...sessionOptions } });
  const receivers = [];
  for (const platform of platforms) {
    const receiver = await createPhone(server, { platform });
    await receiver.callApi('joinSession', { params });
    receivers.push(receiver);
  }
  const postFix = (body) => boat.callApi('postFix', { params, body });
  await postFix(HOLDING_FIX);
  return { boat, params, receivers, receiver: receivers[0], postFix };
}

export async function requestSignInCode(phone, email) {
  await phone.callApi('requestSignInCode', { body: { email } });
  const response = await fetch(`${phone.server.url}/dev/mail?${new URLSearchParams({ email })}`);
  return (await response.json()).code;
}

export async function signIn(phone, email) {
  return phone.callApi('verifySignInCode', { body: { email, code: await requestSignInCode(phone, email) } });
}

export const createEmailAddress = () => `${randomUUID()}@example.org`;
