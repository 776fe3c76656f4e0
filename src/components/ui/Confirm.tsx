import React, {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  text: string;
  /** The verb on the button that says yes. */
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}
type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [asked, setAsked] = useState<Question & { resolve(yes: boolean): void }>();
  const confirm: Confirm = question => new Promise(resolve => setAsked({ ...question, resolve }));
  const answer = (yes: boolean): void => {
    setAsked(undefined);
    asked?.resolve(yes);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Sheet
          title={asked.title}
          onDismiss={() => answer(false)}
          buttons={
            <>
              <Button label={asked.cancel ?? 'Cancel'} onPress={() => answer(false)} />
              <Button
                label={asked.confirm}
                kind={asked.destructive ? 'danger' : 'main'}
                onPress={() => answer(true)}
              />
            </>
          }
        >
          <Text>{asked.text}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}
