import type { LinkParams } from '../../types/routes/calculator';
import { serverUrl } from '../../utils/device/serverUrl';
import { shareText } from '../../utils/device/shareText';
import { queryOf } from '../../utils/product/linkValues';
import { useAttempt, useToast } from '../ui/Toast';

/** Shares lines of text, followed by the link that opens the same calculation. */
export function useShare(
  path: 'calculator' | 'combined',
): (lines: string[], params: LinkParams) => void {
  const attempt = useAttempt();
  const toast = useToast();
  return (lines, params) =>
    attempt(async () => {
      const text = [...lines, '', `${serverUrl}/${path}?${queryOf(params)}`].join('\n');
      if ((await shareText(text)) === 'copied') {
        toast('Copied, with its link.');
      }
    });
}
