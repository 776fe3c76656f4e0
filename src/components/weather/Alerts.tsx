import React, { type ReactElement, type ReactNode } from 'react';
import type { WateringPlan } from '../../utils/lawn/watering/planWatering';
import { useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { leftToRain } from '../../utils/store/weather/watering';
import { Notice } from '../ui/Notice';
import { wateringAlerts, type Alert } from './alertWords';

interface Props {
  alerts: readonly Alert[];
  /** Shown under each. */
  children?: ReactNode;
}

export function Alerts({ alerts, children }: Props): ReactElement[] {
  return alerts.map(({ tone, text }) => (
    <Notice key={text} tone={tone} text={text}>
      {children}
    </Notice>
  ));
}

export function useWateringAlerts(plan: WateringPlan): Alert[] {
  return wateringAlerts(plan, useAppSelector(leftToRain.select), useFormat());
}
