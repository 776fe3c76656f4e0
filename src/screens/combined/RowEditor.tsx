import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { errorsOf } from '../../components/calculator/blockerWords';
import { ControlFields } from '../../components/product/ControlFields';
import { RateField } from '../../components/product/figureFields';
import { packageOf } from '../../components/product/measureWords';
import { ProductFields } from '../../components/product/ProductFields';
import { ProductPicker } from '../../components/product/ProductPicker';
import { WayField } from '../../components/product/WayField';
import { Button } from '../../components/ui/Button';
import { space } from '../../components/ui/theme';
import { useToast } from '../../components/ui/Toast';
import type { RowDraft } from '../../types/calculatorDraft';
import { MAX_ROWS } from '../../utils/lawn/mix/rows';
import type { ProductEdit } from '../../utils/product/editProduct';
import { removeRow, selectMix, selectRates } from '../../utils/store/calculator/mix';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { useRowEdit } from './useRowEdit';

export function RowEditor({ draft }: { draft: RowDraft }): ReactElement {
  const { id } = draft;
  const dispatch = useAppDispatch();
  const format = useFormat();
  const toast = useToast();
  const editRow = useRowEdit();
  const edit = (change: ProductEdit): void => editRow(id, change);
  const solved = useAppSelector(state => selectRates(state).solvedIds.includes(id));
  const blocker = useAppSelector(
    state => selectMix(state).totals.incomplete.find(row => row.id === id)?.blocker ?? null,
    shallowEqual,
  );
  const errors = errorsOf(blocker, format);
  const remove = (): void => {
    const undo = dispatch(removeRow(id));
    toast('Removed.', {
      label: 'Undo',
      onPress: () =>
        undo() || toast(`A mix holds up to ${MAX_ROWS} products, so it can’t come back.`),
    });
  };
  return (
    <View style={styles.editor}>
      <WayField draft={draft} edit={edit} />
      <ProductPicker draft={draft} edit={edit} />
      <ProductFields draft={draft} edit={edit} errors={errors}>
        <ControlFields draft={draft} edit={edit} />
        {!solved && (
          <RateField
            draft={draft}
            edit={edit}
            errors={errors}
            label={draft.logged ? 'Rate used' : undefined}
            hint={`Blank uses what the ${packageOf(draft)} covers.`}
          />
        )}
      </ProductFields>
      <Button kind="plain" icon="delete-outline" label="Remove this product" onPress={remove} />
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: space.m, paddingTop: space.xs } });
