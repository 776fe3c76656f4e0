import React, { type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useNavigate } from '../../components/useNavigate';
import type { ScreenProps } from '../../types/routes';
import { blankLogValues, valuesOfDraft } from '../../utils/drafts/log/logValues';
import { useAppSelector } from '../../utils/store/hooks';
import { persistedLogDraft } from '../../utils/store/log/logDraft';
import { LogFormScreen } from './LogFormScreen';
import { useLogContext } from './useLogContext';

const TITLE = 'Log Application';

export function LogApplicationScreen({
  route: { params = {} },
}: ScreenProps<'LogApplication'>): ReactElement {
  const navigation = useNavigate();
  const context = useLogContext();
  const draft = useAppSelector(state =>
    params.from === 'calculator' ? persistedLogDraft.select(state) : null,
  );
  if (draft) {
    return <LogFormScreen title={TITLE} start={valuesOfDraft(draft, context)} draft={draft} />;
  }
  if ([...context.products.values()].some(product => !product.archived)) {
    return <LogFormScreen title={TITLE} start={blankLogValues(params, context)} />;
  }
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="sack"
        title="No products yet"
        text="Add the product first, or tap “Log this” in the calculator."
      >
        <Button
          kind="main"
          label="Add a product"
          onPress={() => navigation.navigate('ProductEdit')}
        />
      </EmptyState>
    </Screen>
  );
}
