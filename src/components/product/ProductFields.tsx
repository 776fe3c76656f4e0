import React, { type ReactElement, type ReactNode } from 'react';
import { isDry } from '../../utils/lawn/products';
import { useFormat } from '../../utils/store/records/profile';
import { Notices } from '../calculator/Notices';
import { FieldOrder } from '../fields/FieldOrder';
import { Fold } from '../ui/Fold';
import { DensityFields } from './DensityFields';
import { BagFields, CceField, NameField, type ProductFieldsProps } from './figureFields';
import { foldedFigures, productNotices } from './figureWords';
import { GradeFields } from './GradeFields';
import { MoreFields } from './MoreFields';

const ORDER = ['N', 'P', 'K', 'Bag size', 'Bottle size', 'It covers'];

interface Props extends ProductFieldsProps {
  /** The fields that say how much to use. */
  children: ReactNode;
  /** The library shows every figure, and has a place of its own for the name. */
  unfolded?: boolean;
  /** Lime's strength is among the children, since the dose starts from it. */
  asksCce?: boolean;
}

/** The one group of a product's fields, for the calculator, a row of a mix and the library. */
export function ProductFields({
  draft,
  edit,
  errors,
  children,
  unfolded,
  asksCce,
}: Props): ReactElement {
  const format = useFormat();
  const more = (
    <>
      <MoreFields draft={draft} edit={edit} errors={errors} />
      {!asksCce && <CceField draft={draft} edit={edit} errors={errors} />}
    </>
  );
  return (
    <FieldOrder labels={ORDER}>
      <GradeFields draft={draft} edit={edit} errors={errors} />
      <BagFields draft={draft} edit={edit} errors={errors} />
      {!isDry(draft) && <DensityFields draft={draft} edit={edit} errors={errors} />}
      {children}
      {unfolded ? (
        more
      ) : (
        <>
          <Notices notices={productNotices(draft, edit, format)} />
          <Fold
            title="Price and more"
            summary={
              foldedFigures(draft, format) ||
              'Optional: name, price, slow release, iron and sulfur.'
            }
          >
            <NameField draft={draft} edit={edit} />
            {more}
          </Fold>
        </>
      )}
    </FieldOrder>
  );
}
