import * as z from 'zod';
import { linkSentSchema, signedInSchema, type LinkSent, type SignedIn } from '../../types/auth';
import { placeSchema, type Place } from '../../types/place';
import { bearer, callApi } from './client';

const NO_REPLY = z.unknown();

/** These take no token, so a 401 from them is a wrong password and signs nobody out. */
const NO_TOKEN = { Authorization: null };

export function signInWithPassword(
  way: 'signin' | 'signup',
  data: { email: string; password: string },
): Promise<SignedIn> {
  return callApi({ url: `/auth/${way}`, method: 'POST', data, headers: NO_TOKEN }, signedInSchema);
}

export function askForLink(email: string): Promise<LinkSent> {
  return callApi(
    { url: '/auth/magic-link', method: 'POST', data: { email }, headers: NO_TOKEN },
    linkSentSchema,
  );
}

/** Sent with the device's own token, which tells the server that the account is already this user's. */
export function redeemLink(token: string): Promise<SignedIn> {
  return callApi(
    { url: '/auth/magic-link/verify', method: 'POST', data: { token } },
    signedInSchema,
  );
}

export function linkTokenIn(url: string): string | undefined {
  return /sign-in#token=([\w-]+)/.exec(url)?.[1];
}

export async function setPassword(password: string): Promise<void> {
  await callApi({ url: '/auth/password', method: 'PUT', data: { password } }, NO_REPLY);
}

/** Offline it can't be told, and the token then expires unused. */
export function revoke(token: string): void {
  callApi(
    { url: '/auth/signout', method: 'POST', data: {}, headers: bearer(token) },
    NO_REPLY,
  ).catch(() => {});
}

export async function deleteOnServer(): Promise<void> {
  await callApi({ url: '/account', method: 'DELETE' }, NO_REPLY);
}

export function isServerReachable(): Promise<boolean> {
  return callApi({ url: '/health', headers: NO_TOKEN }, NO_REPLY).then(
    () => true,
    () => false,
  );
}

export function findPlace(zip: string): Promise<Place> {
  return callApi({ url: `/places/${encodeURIComponent(zip)}` }, placeSchema);
}
