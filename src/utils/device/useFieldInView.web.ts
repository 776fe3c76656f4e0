import type * as Native from './useFieldInView';

const PROPS = {
  onLayout: (): void => document.querySelector('input:focus')?.scrollIntoView({ block: 'nearest' }),
};

export const useFieldInView: typeof Native.useFieldInView = () => PROPS;
