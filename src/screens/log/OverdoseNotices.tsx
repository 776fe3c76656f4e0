import React, { type ReactElement } from 'react';
import { overdoseAdvice } from '../../components/log/overdoseWords';
import { limitWords } from '../../components/product/limitWords';
import { Notice } from '../../components/ui/Notice';
import { limitsPassedBy, type ProductWarning } from '../../utils/drafts/log/logWarnings';
import type { LogRow } from '../../utils/drafts/log/readLog';
import { useFormat } from '../../utils/store/records/profile';

interface Props {
  rows: readonly LogRow[];
  warnings: readonly ProductWarning[];
}

/** The limits that the rows pass together, and what to do about too much that is already down. */
export function OverdoseNotices({ rows, warnings }: Props): ReactElement {
  const format = useFormat();
  const passed = limitsPassedBy(rows);
  const tooMuch = passed.length > 0 || warnings.some(({ kind }) => kind === 'aboveLabelRate');
  return (
    <>
      {passed.map(one => (
        <Notice key={one.limit} tone="danger" text={limitWords(one, format).text} />
      ))}
      {tooMuch && (
        <Notice
          tone="water"
          text={overdoseAdvice(
            rows.map(row => row.product),
            passed,
          )}
        />
      )}
    </>
  );
}
