import React, { useState, type ReactElement } from 'react';
import { spreaderSettingSchema } from '../../types/records/spreaderSetting';
import { newId } from '../../utils/base/ids';
import { useToday } from '../../utils/device/useNow';
import type { SpreadProduct } from '../../utils/lawn/calculator/spreader';
import { saveSpreaderSetting } from '../../utils/store/calculator/spreader';
import { useAppDispatch } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { FieldOrder } from '../fields/FieldOrder';
import { TextField } from '../fields/TextField';
import { SaveButton } from '../form/SaveButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';
import { productWithGrade, spreadRate } from './spreaderWords';

interface Props {
  product: SpreadProduct;
  lbPer1k: number;
  /** The rate was weighed on a test strip. */
  calibrated: boolean;
  onClose(): void;
}

/** Asks what the dial reads. It comes with the calculator's first load, so it uses no form library. */
export function SettingSheet({ product, lbPer1k, calibrated, onClose }: Props): ReactElement {
  const format = useFormat();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const date = useToday();
  const [name, setName] = useState(product.name);
  const [setting, setSetting] = useState('');
  const [errors, setErrors] = useState<{ name?: string; setting?: string; other?: string }>({});
  const asksName = !spreaderSettingSchema.shape.name.safeParse(product.name).success;

  const save = async (): Promise<void> => {
    const typed = { ...product, id: newId(), name, setting, lbPer1k, calibrated, date };
    const { data, error } = spreaderSettingSchema.safeParse(typed);
    if (error) {
      const about = (field: string): string | undefined =>
        error.issues.find(({ path }) => path[0] === field)?.message;
      const own = { name: about('name'), setting: about('setting') };
      return setErrors(
        own.name || own.setting ? own : { other: 'Check the product and its rate.' },
      );
    }
    await dispatch(saveSpreaderSetting(data)).then(
      () => {
        toast(`Setting ${data.setting} is saved.`);
        onClose();
      },
      ({ message }: Error) => setErrors({ other: message }),
    );
  };

  return (
    <Sheet
      title="Save a spreader setting"
      onDismiss={onClose}
      buttons={
        <>
          <Button label="Cancel" onPress={onClose} />
          <SaveButton label="Save" save={save} />
        </>
      }
    >
      <Text>{`For ${productWithGrade(product) || 'this product'} at ${spreadRate(lbPer1k, format)}.`}</Text>
      <FieldOrder labels={['Product name', 'Spreader setting']}>
        {asksName && (
          <TextField
            label="Product name"
            hint="Two brands with the same N-P-K can need different settings."
            value={name}
            onChange={setName}
            error={errors.name}
          />
        )}
        <TextField
          label="Spreader setting"
          hint="As the dial shows it, such as 5½ or K."
          autoCorrect={false}
          value={setting}
          onChange={setSetting}
          error={errors.setting}
        />
      </FieldOrder>
      {errors.other && <Notice tone="danger" text={errors.other} />}
    </Sheet>
  );
}
