import { formSchema } from '../../../types/records/product';
import { withRow } from '../../drafts/mix/editMix';
import type { ProductEdit } from '../../product/editProduct';
import { identifiedAs } from '../../product/library';
import { draftLogged } from '../log/logDraft';
import { selectRecord } from '../records/selectors';
import type { AppStartListening } from '../store';
import { shownMix, shownSingles } from './worksheets';

/** Once a typed product is logged it is the library's, so that logging it again makes no second one. */
export function addCalculatorListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: draftLogged,
    effect({ payload }, { dispatch, getState }) {
      for (const { key, productId } of payload) {
        const product = selectRecord(getState(), 'product', productId);
        const form = formSchema.safeParse(key).data;
        if (product) {
          const identify: ProductEdit = draft => identifiedAs(draft, product);
          dispatch(
            form
              ? shownSingles[form].update(identify)
              : shownMix.update(mix => withRow(mix, key, identify)),
          );
        }
      }
    },
  });
}
