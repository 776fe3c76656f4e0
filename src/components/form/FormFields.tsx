import React, { type ComponentType, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { CheckField } from '../fields/CheckField';
import { AnyOf, OneOf } from '../fields/Choices';
import { DayField } from '../fields/DayField';
import { NumberField } from '../fields/NumberField';
import { QuantityField } from '../fields/QuantityField';
import { SelectField } from '../fields/SelectField';
import { TextField } from '../fields/TextField';

type Bound<Props> = Omit<Props, 'value' | 'onChange'> & { name: string };

/** Ties a field to the form around it, by name. */
function bind<Props extends object>(Field: ComponentType<Props>): ComponentType<Bound<Props>> {
  return function BoundField({ name, ...props }): ReactElement {
    const { field, fieldState } = useController({ name });
    const bound = {
      ...props,
      value: field.value,
      onChange: field.onChange,
      ...(fieldState.error && { error: fieldState.error.message }),
    };
    return <Field {...(bound as unknown as Props)} />;
  };
}

export const FormText = bind(TextField);
export const FormNumber = bind(NumberField);
export const FormQuantity = bind(QuantityField);
export const FormSelect = bind(SelectField<string>);
export const FormDay = bind(DayField);
export const FormCheck = bind(CheckField);
export const FormOneOf = bind(OneOf<string>);
export const FormAnyOf = bind(AnyOf<string>);
