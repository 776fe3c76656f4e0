import * as z from 'zod';
import { healthSchema, type Health } from '../../types/api';
import {
  linkDetailsSchema,
  linkSentSchema,
  signedInSchema,
  type LinkDetails,
  type LinkSent,
  type SignedIn,
} from '../../types/auth';
import { placeSchema, type Place } from '../../types/place';
import { bearer, callApi, type ApiFailure } from './client';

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

// These two go with the device's own token, which tells the server that the account is already this user's.

export function checkLink(token: string): Promise<LinkDetails> {
  return callApi(
    { url: '/auth/magic-link/check', method: 'POST', data: { token } },
    linkDetailsSchema,
  );
}

export function redeemLink(token: string, password?: string): Promise<SignedIn> {
  return callApi(
    { url: '/auth/magic-link/verify', method: 'POST', data: { token, password } },
    signedInSchema,
  );
}

export function linkPathOf(token: string): string {
  return `sign-in#token=${token}`;
}

export function linkTokenIn(url: string): string | undefined {
  return /sign-in#token=([\w-]+)/.exec(url)?.[1];
}

export async function setPassword(password: string): Promise<void> {
  await callApi({ url: '/auth/password', method: 'PUT', data: { password } }, NO_REPLY);
}

/** Resolves once the token is of no more use, which it may already have been. */
export async function revoke(token: string): Promise<{ accountDeleted: boolean }> {
  try {
    await callApi(
      { url: '/auth/signout', method: 'POST', data: {}, headers: bearer(token) },
      NO_REPLY,
    );
    return { accountDeleted: false };
  } catch (error) {
    const { status } = error as ApiFailure;
    if (status !== 401 && status !== 410) {
      throw error;
    }
    return { accountDeleted: status === 410 };
  }
}

export async function deleteOnServer(): Promise<void> {
  await callApi({ url: '/account', method: 'DELETE' }, NO_REPLY);
}

export function readHealth(): Promise<Health> {
  return callApi({ url: '/health', headers: NO_TOKEN }, healthSchema);
}

export function findPlace(zip: string): Promise<Place> {
  return callApi({ url: `/places/${encodeURIComponent(zip)}` }, placeSchema);
}
