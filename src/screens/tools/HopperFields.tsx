import React, { useState, type ReactElement } from 'react';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { productWithGrade } from '../../components/spreader/spreaderWords';
import { keyed } from '../../types/keyed';
import { NPK } from '../../types/nutrients';
import type { Product } from '../../types/records/product';
import { KEYBOARDS } from '../../utils/device/keyboards';
import { genericsFor, type Generic } from '../../utils/lawn/calculator/generics';
import type { SpreadProduct } from '../../utils/lawn/calculator/spreader';
import { analysisText } from '../../utils/product/readProduct';
import { useAppSelector } from '../../utils/store/hooks';
import { selectProducts } from '../../utils/store/records/productsAndZones';
import { readAnalysis } from '../../utils/units/analysis';
import { numberOf } from '../../utils/units/entries';

const TYPED = 'typed';
const UNLISTED = { productId: null, genericId: null, name: '' };

/** The library's granular products, and then the built-in ones. */
function useSpreadProducts(): SpreadProduct[] {
  const library = useAppSelector(selectProducts).filter(
    ({ form, archived }) => form === 'granular' && !archived,
  );
  const listed = (one: Product | Generic): SpreadProduct => ({
    ...UNLISTED,
    name: one.name,
    grade: analysisText(one),
  });
  return [
    ...library.map(one => ({ ...listed(one), productId: one.id })),
    ...genericsFor('granular').map(one => ({ ...listed(one), genericId: one.id })),
  ];
}

/** Its name is asked for when its setting is saved. */
function typedProduct(text: string): SpreadProduct | null {
  const [found, ...rivals] = readAnalysis(text).candidates;
  if (!found || rivals.length > 0) {
    return null;
  }
  const grade = analysisText(keyed(NPK, nutrient => numberOf(found[nutrient])));
  return { ...UNLISTED, name: found.name, grade };
}

/** Asks which product is in the hopper, where the calculator hasn't said. */
export function HopperFields({
  onChange,
}: {
  onChange(product: SpreadProduct | null): void;
}): ReactElement {
  const products = useSpreadProducts();
  const [choice, setChoice] = useState<string | null>(null);
  const [text, setText] = useState('');
  const idOf = ({ productId, genericId }: SpreadProduct): string => (productId ?? genericId)!;
  return (
    <>
      <SelectField
        label="Product in the hopper"
        hint="Needed only to save the setting."
        options={[
          { value: TYPED, label: 'Type its N-P-K' },
          ...products.map(one => ({ value: idOf(one), label: productWithGrade(one) })),
        ]}
        value={choice}
        onChange={id => {
          setChoice(id);
          onChange(products.find(one => idOf(one) === id) ?? typedProduct(text));
        }}
      />
      {choice === TYPED && (
        <TextField
          label="N-P-K"
          hint="All three numbers, such as 24-0-6 or 0-0-0."
          keyboardType={KEYBOARDS.grade}
          value={text}
          onChange={typed => {
            setText(typed);
            onChange(typedProduct(typed));
          }}
        />
      )}
    </>
  );
}
