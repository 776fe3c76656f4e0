import React, { type ReactElement } from 'react';
import { useShownYear } from '../../components/year/useYear';
import { YearDetails } from '../../components/year/YearDetails';
import { YearSummary } from '../../components/year/YearSummary';

// Combined's answer while its goals are a year's.

export function ShownYearSummary(): ReactElement {
  return <YearSummary year={useShownYear()} />;
}

export function ShownYearDetails(): ReactElement | null {
  const year = useShownYear();
  return typeof year === 'string' ? null : <YearDetails year={year} />;
}
