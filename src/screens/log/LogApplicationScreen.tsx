import React, { type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useNavigate } from '../../components/useNavigate';
import type { ScreenProps } from '../../types/routes';
import { useToday } from '../../utils/device/useNow';
import { useAppSelector } from '../../utils/store/hooks';
import { persistedLogDraft } from '../../utils/store/log/logDraft';
import { selectProducts, useActiveZones } from '../../utils/store/records/productsAndZones';
import { blankRow, rowsOfDraft, treatedEntry } from './logForm';
import { LogFormScreen } from './LogFormScreen';

const TITLE = 'Log Application';

export function LogApplicationScreen({
  route: { params },
}: ScreenProps<'LogApplication'>): ReactElement {
  const navigation = useNavigate();
  const today = useToday();
  const products = useAppSelector(selectProducts);
  const allZones = useActiveZones();
  const draft = useAppSelector(state =>
    params?.from === 'calculator' ? persistedLogDraft.select(state) : null,
  );
  if (!draft && products.every(product => product.archived)) {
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
  const wanted = draft?.zoneIds ?? [params?.zoneId];
  const zones =
    allZones.length === 1 ? allZones : allZones.filter(zone => wanted.includes(zone.id));
  const start = {
    rows: draft
      ? rowsOfDraft(draft, products)
      : [blankRow(products.find(product => product.id === params?.productId))],
    zoneIds: zones.map(zone => zone.id),
    areaSqFt: treatedEntry(draft?.areaSqFt, zones),
    date: today,
    notes: '',
  };
  return <LogFormScreen title={TITLE} start={start} />;
}
