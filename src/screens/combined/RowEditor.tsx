import React, { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useStore } from 'react-redux';
import { AnalysisFields } from '../../components/calculator/AnalysisFields';
import { BagField, PriceField } from '../../components/calculator/BagFields';
import { ControlFields } from '../../components/calculator/ControlFields';
import { DensityFields } from '../../components/calculator/DensityFields';
import { errorUnder } from '../../components/calculator/problemWords';
import { productFields } from '../../components/calculator/productFields';
import { ProductPicker } from '../../components/calculator/ProductPicker';
import { RateField } from '../../components/calculator/RateField';
import { CheckField } from '../../components/fields/CheckField';
import { AnyOf } from '../../components/fields/Choices';
import { optionsOf } from '../../components/fields/options';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import {
  formOf,
  FORMULATION_LABELS,
  INGREDIENT_LABELS,
  WAY_LABELS,
  wayOf,
} from '../../components/product/productWords';
import { Button } from '../../components/ui/Button';
import { Fold } from '../../components/ui/Fold';
import { Columns } from '../../components/ui/Layout';
import { space } from '../../components/ui/theme';
import { useToast } from '../../components/ui/Toast';
import { useSteady } from '../../components/useSteady';
import type { ProductDraft, RowDraft } from '../../types/calculatorDraft';
import { withRates, withRowBack } from '../../utils/drafts/editMix';
import type { Field } from '../../utils/lawn/calculator/problems';
import { isPesticide } from '../../utils/lawn/products';
import { asForm } from '../../utils/product/editProduct';
import { patched, persistedMix, useChange, type Edit } from '../../utils/store/calculator/drafts';
import { selectMix } from '../../utils/store/calculator/mix';
import { useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import type { AppState } from '../../utils/store/store';

const WAYS = optionsOf(WAY_LABELS);

const WayField = productFields(['form', 'dry'], ({ draft, change }) => (
  <SelectField
    label="How it goes on"
    options={WAYS}
    value={wayOf(draft)}
    onChange={way => change(old => asForm(old, formOf(way).form, formOf(way).dry))}
  />
));

const Description = productFields(['formulation', 'ingredients'], ({ draft, change }) => (
  <Fold
    title="What is it?"
    summary={
      draft.formulation
        ? FORMULATION_LABELS[draft.formulation]
        : 'Optional. Sets its place in the mixing order.'
    }
  >
    <SelectField
      label="Formulation"
      options={optionsOf(FORMULATION_LABELS)}
      value={draft.formulation}
      onChange={formulation => change({ formulation })}
    />
    <AnyOf
      label="It holds"
      options={optionsOf(INGREDIENT_LABELS)}
      value={draft.ingredients}
      onChange={ingredients => change({ ingredients })}
    />
  </Fold>
));

export const RowEditor = memo(({ draft }: { draft: RowDraft }) => {
  const { id } = draft;
  const store = useStore<AppState>();
  const format = useFormat();
  const toast = useToast();
  const changeMix = useChange(persistedMix);
  const solving = useAppSelector(state => persistedMix.select(state).solving);
  const solved = useAppSelector(state => selectMix(state).solution?.solvedIds.includes(id));
  const blocker = useAppSelector(
    state => selectMix(state).totals.incomplete.find(row => row.id === id)?.blocker,
    shallowEqual,
  );
  const change = useCallback<Edit<RowDraft>>(
    patch =>
      changeMix(({ rows }) => ({
        rows: rows.map(row => (row.id === id ? patched(row, patch) : row)),
      })),
    [changeMix, id],
  );
  const remove = (): void => {
    const { rows } = persistedMix.select(store.getState());
    const index = rows.findIndex(row => row.id === id);
    changeMix({ rows: rows.filter(row => row.id !== id) });
    toast('Removed.', {
      label: 'Undo',
      onPress: () => changeMix(mix => ({ rows: withRowBack(mix.rows, draft, index) })),
    });
  };
  // A row is locked at the rate that the solver had given it.
  const lock = useSteady((locked: boolean) =>
    change({ ...withRates([draft], selectMix(store.getState()).rows)[0], locked }),
  );
  const pick = useCallback((product: ProductDraft) => change(product), [change]);
  const fields = { draft, change };
  const under = (field: Field): string | undefined => errorUnder(field, blocker ?? null, format);
  return (
    <View style={styles.editor}>
      <WayField {...fields} />
      <ProductPicker form={draft.form} picked={draft.productId ?? draft.genericId} onPick={pick} />
      <AnalysisFields {...fields} error={under('analysis')} />
      <ControlFields {...fields} />
      {solving && !isPesticide(draft) && (
        <CheckField label="Lock its rate" value={draft.locked} onChange={lock} />
      )}
      {!solved && <RateField {...fields} error={under('rate')} />}
      <DensityFields {...fields} error={under('density')} />
      <View>
        {draft.form === 'liquid' && <Description {...fields} />}
        <Fold title="Name, size and price">
          <TextField
            label="Name"
            maxLength={80}
            value={draft.name}
            onChange={name => change({ name })}
          />
          <Columns minWidth={150}>
            <BagField {...fields} />
            <PriceField {...fields} />
          </Columns>
        </Fold>
        <Button kind="plain" icon="delete-outline" label="Remove this product" onPress={remove} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ editor: { gap: space.m, paddingTop: space.xs } });
