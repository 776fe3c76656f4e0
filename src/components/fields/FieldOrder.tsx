import React, {
  createContext,
  useContext,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, type TextInput } from 'react-native';

interface Order {
  labels: readonly string[];
  /** The inputs that are on screen, by label. */
  inputs: Map<string, TextInput>;
}

const OrderContext = createContext<Order | null>(null);

interface Props extends Pick<Order, 'labels'> {
  children: ReactNode;
}

/** The keyboard's Next key leads through the fields with these labels, skipping any not shown. */
export function FieldOrder({ labels, children }: Props): ReactElement {
  const [inputs] = useState(() => new Map<string, TextInput>());
  return <OrderContext value={{ labels, inputs }}>{children}</OrderContext>;
}

/** The props that give an input its place in the order: Next, or Done where nothing follows. */
export function useReturnKey(
  label: string,
): ComponentProps<typeof TextInput> & { ref?: Ref<TextInput> } {
  const order = useContext(OrderContext);
  if (!order?.labels.includes(label)) {
    return {};
  }
  const { labels, inputs } = order;
  const ref = (input: TextInput): (() => void) => {
    inputs.set(label, input);
    return () => void inputs.delete(label);
  };
  const later = labels.slice(labels.indexOf(label) + 1);
  const focusNext = (): void => {
    const next = later.map(other => inputs.get(other)).find(Boolean);
    return next ? next.focus() : Keyboard.dismiss();
  };
  return later.length === 0
    ? { ref, returnKeyType: 'done' }
    : { ref, returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNext };
}
