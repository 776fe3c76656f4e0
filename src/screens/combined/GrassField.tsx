import React, { type ReactElement } from 'react';
import { namedOptions } from '../../components/fields/options';
import { SelectField } from '../../components/fields/SelectField';
import { grassFor } from '../../utils/drafts/year/yearDraft';
import { PLANNED_GRASSES } from '../../utils/lawn/grasses';
import { usualNLbPer1k } from '../../utils/lawn/year/planYear';
import { selectArea, shownMix } from '../../utils/store/calculator/worksheets';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';

const OPTIONS = namedOptions(PLANNED_GRASSES);

/** The grass that a year is planned for, and what that means for a goal left blank. */
export function GrassField(): ReactElement {
  const format = useFormat();
  const dispatch = useAppDispatch();
  const grass = useAppSelector(state =>
    grassFor(shownMix.select(state), selectArea(state, 'combined').zones),
  );
  return (
    <SelectField
      label="Grass"
      hint={
        grass
          ? `No soil test? Leave the goals blank for the usual ${format.nutrient(usualNLbPer1k(grass))} of nitrogen per ${format.nutrientBasis}, and no phosphate.`
          : 'Not sure? Most lawns in the North are cool-season, and most in the South are warm-season.'
      }
      value={grass?.id ?? null}
      options={OPTIONS}
      onChange={id => dispatch(shownMix.update(mix => ({ ...mix, grass: id })))}
    />
  );
}
