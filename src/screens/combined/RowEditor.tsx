import React, { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { AnalysisFields } from '../../components/calculator/AnalysisFields';
import { BagField, PriceField } from '../../components/calculator/BagFields';
import { ControlFields } from '../../components/calculator/ControlFields';
import { DensityFields } from '../../components/calculator/DensityFields';
import { productFields } from '../../components/calculator/productFields';
import { ProductPicker } from '../../components/calculator/ProductPicker';
import { RateField } from '../../components/calculator/RateField';
import { CheckField } from '../../components/fields/CheckField';
import { AnyOf } from '../../components/fields/Choices';
import { optionsOf, SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { Fold } from '../../components/Fold';
import { Columns } from '../../components/Layout';
import {
  formOf,
  FORMULATION_LABELS,
  INGREDIENT_LABELS,
  WAY_LABELS,
  wayOf,
} from '../../components/productWords';
import { space } from '../../components/theme';
import type { MixDraft, ProductDraft, RowDraft } from '../../types/calculatorDraft';
import type { Field } from '../../utils/lawn/calculator/problems';
import { isPesticide } from '../../utils/lawn/products';
import { asForm } from '../../utils/services/calculator/editProduct';
import { patched, type Change } from '../../utils/store/calculator';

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

interface Props {
  draft: RowDraft;
  changeMix: Change<MixDraft>;
  solving: boolean;
  /** Its rate is the solver's to set. */
  solved: boolean;
  errorField?: Field;
  error?: string;
  onRemove(id: string): void;
  onLock(id: string, locked: boolean): void;
}

export const RowEditor = memo(
  ({ draft, changeMix, solving, solved, errorField, error, onRemove, onLock }: Props) => {
    const { id } = draft;
    const change = useCallback<Change<RowDraft>>(
      patch =>
        changeMix(({ rows }) => ({
          rows: rows.map(row => (row.id === id ? patched(row, patch) : row)),
        })),
      [changeMix, id],
    );
    const pick = useCallback((product: ProductDraft) => change(product), [change]);
    const fields = { draft, change };
    const under = (field: Field): string | undefined => (field === errorField ? error : undefined);
    return (
      <View style={styles.editor}>
        <WayField {...fields} />
        <ProductPicker
          form={draft.form}
          picked={draft.productId ?? draft.genericId}
          onPick={pick}
        />
        <AnalysisFields {...fields} error={under('analysis')} />
        <ControlFields {...fields} />
        {solving && !isPesticide(draft) && (
          <CheckField
            label="Lock its rate"
            value={draft.locked}
            onChange={locked => onLock(id, locked)}
          />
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
          <Button
            kind="plain"
            icon="delete-outline"
            label="Remove this product"
            onPress={() => onRemove(id)}
          />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({ editor: { gap: space.m, paddingTop: space.xs } });
