import type { Form } from '../../types/records/product';
import { withProductEdit } from '../../utils/drafts/single/editSingle';
import type { ProductEdit } from '../../utils/product/editProduct';
import { shownSingles } from '../../utils/store/calculator/worksheets';
import { useAppDispatch } from '../../utils/store/hooks';

export function useProductEdit(form: Form): (edit: ProductEdit) => void {
  const dispatch = useAppDispatch();
  return edit => dispatch(shownSingles[form].update(draft => withProductEdit(draft, edit)));
}
