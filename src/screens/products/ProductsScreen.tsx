import { createSelector } from '@reduxjs/toolkit';
import React, { useState, type ReactElement } from 'react';
import { CompareBags } from '../../components/compare/CompareBags';
import { TextField } from '../../components/fields/TextField';
import { CategoryChip } from '../../components/product/CategoryChip';
import { CATEGORY_LABELS, WAY_LABELS, wayOf } from '../../components/product/productWords';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { ListScreen } from '../../components/ui/ListScreen';
import { useNavigate } from '../../components/useNavigate';
import type { Product } from '../../types/records/product';
import { searchIn } from '../../utils/base/search';
import { dotted } from '../../utils/base/text';
import { zonesAreaSqFt } from '../../utils/lawn/calculator/zoneShares';
import { materialOfProduct } from '../../utils/lawn/productRecord';
import { analysisText } from '../../utils/product/readProduct';
import { useAppSelector } from '../../utils/store/hooks';
import { selectProducts, useActiveZones } from '../../utils/store/records/productsAndZones';

function ProductRow({ product }: { product: Product }): ReactElement {
  const navigation = useNavigate();
  const detail = [
    product.archived && 'Archived',
    analysisText(product),
    WAY_LABELS[wayOf(product)],
    product.reapplyDays && `every ${product.reapplyDays} days`,
  ];
  return (
    <ListRow
      title={product.name}
      detail={dotted(detail)}
      onPress={() => navigation.navigate('ProductEdit', { id: product.id })}
    >
      <CategoryChip category={product.category} />
    </ListRow>
  );
}

const wordsOf = (product: Product): string =>
  `${product.name} ${analysisText(product)} ${CATEGORY_LABELS[product.category]} ${product.notes}`;

const selectSearch = createSelector([selectProducts], products =>
  searchIn(
    [...products].sort((a, b) => Number(a.archived) - Number(b.archived)),
    wordsOf,
  ),
);

function LibraryBags(): ReactElement {
  const inUse = useAppSelector(selectProducts).filter(product => !product.archived);
  return (
    <CompareBags
      products={inUse.map(product => ({
        name: product.name,
        material: materialOfProduct(product),
      }))}
      areaSqFt={zonesAreaSqFt(useActiveZones()) || null}
    />
  );
}

export function ProductsScreen(): ReactElement {
  const navigation = useNavigate();
  const products = useAppSelector(selectProducts);
  const [query, setQuery] = useState('');
  const search = useAppSelector(selectSearch);
  return (
    <ListScreen
      title="Product Library"
      header={
        products.length > 0 && (
          <>
            <TextField
              label="Search"
              placeholder="Name, N-P-K or category"
              autoCorrect={false}
              value={query}
              onChange={setQuery}
            />
            <LibraryBags />
          </>
        )
      }
      items={search(query)}
      // By position, so that a search rewrites the rows and doesn't build new ones.
      keyOf={(_, index) => String(index)}
      renderRow={product => <ProductRow product={product} />}
      empty={
        products.length > 0 ? (
          <EmptyState
            icon="magnify"
            title="No match"
            text="Try fewer words, or add it as a new product."
          />
        ) : (
          <EmptyState
            icon="sack"
            title="No products yet"
            text="Add a bag or bottle from your shed. You can then pick it in the calculator and the log."
          />
        )
      }
      footer={
        <Button
          kind="main"
          icon="plus"
          label="Add a product"
          onPress={() => navigation.navigate('ProductEdit')}
        />
      }
    />
  );
}
