import * as z from 'zod';
import { id, name, text } from './fields';

export const savedMixSchema = z.object({
  id,
  name: name(60),
  /** The mix as its link holds it: the part after `/combined?`. */
  query: text(20_000).min(1, 'Add a product to the mix first.'),
});
export type SavedMix = z.infer<typeof savedMixSchema>;
