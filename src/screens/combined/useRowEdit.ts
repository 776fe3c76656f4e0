import { withRow, withRowProductEdit } from '../../utils/drafts/mix/editMix';
import type { ProductEdit } from '../../utils/product/editProduct';
import { shownMix } from '../../utils/store/calculator/worksheets';
import { useAppDispatch } from '../../utils/store/hooks';

export function useRowEdit(): (id: string, edit: ProductEdit) => void {
  const dispatch = useAppDispatch();
  return (id, edit) =>
    dispatch(shownMix.update(mix => withRow(mix, id, row => withRowProductEdit(row, edit))));
}
