import React, { useState, type ReactElement } from 'react';
import { spreaderParams } from '../../utils/drafts/spreaderLink';
import { knownSettings, type SpreadProduct } from '../../utils/lawn/calculator/spreader';
import { useProfile } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { Button } from '../ui/Button';
import { Section } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useNavigate } from '../useNavigate';
import { SavedSettings } from './SavedSettings';
import { SettingSheet } from './SettingSheet';

interface Props {
  product: SpreadProduct;
  lbPer1k: number;
}

/** Where to set the dial. It repeats only settings that the user saved, and invents none. */
export function SpreaderSection({ product, lbPer1k }: Props): ReactElement {
  const navigation = useNavigate();
  const hasAccount = useProfile() !== undefined;
  const known = knownSettings(useRecords('spreaderSetting'), product, lbPer1k);
  const [saving, setSaving] = useState(false);
  return (
    <Section
      title="Spreader"
      action={
        <Button
          kind="plain"
          label="Calibrate"
          accessibilityLabel="Calibrate my spreader"
          onPress={() => navigation.navigate('CalibrateSpreader', spreaderParams(product, lbPer1k))}
        />
      }
    >
      {!known.match && (
        <>
          <Text>For the label’s own rate, use the label’s setting for your spreader.</Text>
          <Text>
            With no setting, start low and cross the lawn in two directions until the measured
            amount is gone.
          </Text>
        </>
      )}
      <SavedSettings {...known} />
      {hasAccount && (
        <Button
          kind="plain"
          icon="tune"
          label={known.match ? 'Change this setting' : 'Save my setting'}
          onPress={() => setSaving(true)}
        />
      )}
      {saving && (
        <SettingSheet
          product={product}
          lbPer1k={lbPer1k}
          calibrated={false}
          onClose={() => setSaving(false)}
        />
      )}
    </Section>
  );
}
