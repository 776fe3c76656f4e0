import { identifiedSchema, LEAST_CONFIDENCE, type Suggestion } from '../../types/identify';
import { photoForm } from '../device/files';
import { callApi } from './client';

/** Empty when the provider isn't sure enough, and the user should pick. */
export async function identify(jpeg: string): Promise<Suggestion[]> {
  // Named, or axios on Android sends a FormData as a urlencoded form. The platform adds the boundary.
  const headers = { 'Content-Type': 'multipart/form-data' };
  const { suggestions } = await callApi(
    { url: '/trees/identify', method: 'POST', headers, data: await photoForm(jpeg) },
    identifiedSchema,
  );
  return suggestions.some(({ confidence }) => confidence >= LEAST_CONFIDENCE) ? suggestions : [];
}
