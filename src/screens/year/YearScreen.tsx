import React, { type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { useConfirm } from '../../components/ui/Confirm';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useOpenMyYear } from '../../components/year/useOpenMyYear';
import { useMyYear } from '../../components/year/useYear';
import { YearDetails } from '../../components/year/YearDetails';
import { YearSummary } from '../../components/year/YearSummary';
import { dotted, listOf } from '../../utils/base/text';
import { useAppDispatch } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { removeSavedYear } from '../../utils/store/year/myYear';

function RemovePlan(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const remove = async (): Promise<void> => {
    const question = {
      title: 'Remove your plan?',
      text: 'Home will no longer show the next feed.',
      confirm: 'Remove',
      destructive: true,
    };
    if (await confirm(question)) {
      dispatch(removeSavedYear());
    }
  };
  return <Button kind="plain" label="Remove this plan" onPress={remove} />;
}

/** The user's own year, to follow. It is made and changed in Combined. */
export function YearScreen(): ReactElement {
  const year = useMyYear();
  const format = useFormat();
  const edit = useOpenMyYear();
  if (year === null || typeof year === 'string') {
    return (
      <Screen title="Feeding plan">
        <EmptyState
          icon="calendar-plus"
          title="Plan the year’s feeding"
          text="Get dates, amounts and bags to buy for your grass and your ZIP code, with or without a soil test."
        >
          <Button kind="main" label={year ? 'Finish my plan' : 'Start a plan'} onPress={edit} />
        </EmptyState>
      </Screen>
    );
  }
  const { question, zones, areaSqFt } = year;
  return (
    <Screen title="Feeding plan" panel={<YearSummary year={year} />}>
      <ListRow
        title={dotted([
          listOf(zones.map(({ name }) => name)),
          areaSqFt && format.area(areaSqFt),
          question.grass.name,
        ])}
        detail="Change the products, goals or lawn"
        onPress={edit}
      />
      <YearDetails year={year} />
      <RemovePlan />
    </Screen>
  );
}
