import React, { type ReactElement } from 'react';
import { blockerHeadline, blockerLine } from '../../components/calculator/blockerWords';
import { Instruction } from '../../components/calculator/Instruction';
import { PinnedAnswer } from '../../components/calculator/PinnedAnswer';
import { productNotices } from '../../components/product/figureWords';
import { useMix } from '../../utils/store/calculator/mix';
import { useFormat } from '../../utils/store/records/profile';
import { Amounts } from './Amounts';
import { useMixNotices } from './useMixNotices';
import { useRowEdit } from './useRowEdit';

export function TotalsPanel(): ReactElement {
  const format = useFormat();
  const editRow = useRowEdit();
  const { draft, rows, totals } = useMix();
  const notices = useMixNotices();
  const { amounts, dosed, nutrients } = totals;
  const parts = rows.map(({ id }) => dosed.find(row => row.id === id)?.nutrients ?? null);
  const doubts = draft.rows.flatMap((row, index) =>
    productNotices(row, edit => editRow(row.id, edit), format).map(notice => ({
      ...notice,
      text: `Row ${index + 1}. ${notice.text}`,
    })),
  );
  return (
    <PinnedAnswer delivered={{ total: nutrients, parts }} notices={[...doubts, ...notices]}>
      {amounts.kind === 'blocked' ? (
        <Instruction
          answered={false}
          headline={blockerHeadline(amounts.blocker)}
          line={blockerLine(amounts.blocker, format)}
        />
      ) : amounts.portions.length === 0 ? (
        <Instruction
          answered={false}
          headline="Enter a product and rate"
          line="Each product’s amount appears here."
        />
      ) : (
        <Amounts rows={rows} amounts={amounts} />
      )}
    </PinnedAnswer>
  );
}
