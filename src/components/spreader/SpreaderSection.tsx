import React, { useState, type ReactElement } from 'react';
import { spreaderParams } from '../../utils/drafts/spreaderLink';
import {
  knownSettings,
  type KnownSettings,
  type SpreadProduct,
} from '../../utils/lawn/calculator/spreader';
import { useProfile } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { Button } from '../ui/Button';
import { Fold } from '../ui/Fold';
import { Section } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useNavigate } from '../useNavigate';
import { SavedSettings } from './SavedSettings';
import { SettingSheet } from './SettingSheet';

interface Props {
  product: SpreadProduct;
  lbPer1k: number;
}

function useKnownSettings({ product, lbPer1k }: Props): KnownSettings {
  return knownSettings(useRecords('spreaderSetting'), product, lbPer1k);
}

function CalibrateButton({ product, lbPer1k }: Props): ReactElement {
  const navigation = useNavigate();
  return (
    <Button
      kind="plain"
      label="Calibrate"
      accessibilityLabel="Calibrate my spreader"
      onPress={() => navigation.navigate('CalibrateSpreader', spreaderParams(product, lbPer1k))}
    />
  );
}

/** Where to set the dial. It repeats only settings that the user saved, and invents none. */
function Advice(spread: Props): ReactElement {
  const hasAccount = useProfile() !== undefined;
  const known = useKnownSettings(spread);
  const [saving, setSaving] = useState(false);
  return (
    <>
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
      {saving && <SettingSheet {...spread} calibrated={false} onClose={() => setSaving(false)} />}
    </>
  );
}

export function SpreaderSection(spread: Props): ReactElement {
  return (
    <Section title="Spreader" action={<CalibrateButton {...spread} />}>
      <Advice {...spread} />
    </Section>
  );
}

/** For one of several products. */
export function SpreaderFold({ name, ...spread }: Props & { name: string }): ReactElement {
  const { match } = useKnownSettings(spread);
  return (
    <Fold
      title={`Spreader for ${name}`}
      summary={match ? `Set it to ${match.setting}` : 'No setting is saved for this rate.'}
    >
      <Advice {...spread} />
      <CalibrateButton {...spread} />
    </Fold>
  );
}
