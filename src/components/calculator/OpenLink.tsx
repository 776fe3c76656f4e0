import { useNavigation } from '@react-navigation/native';
import React, {
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Worksheet } from '../../types/calculatorDraft';
import type { LinkParams } from '../../types/routes/calculator';
import { BadLink } from '../../utils/product/linkValues';
import { openLink } from '../../utils/store/calculator/open';
import { useAppDispatch } from '../../utils/store/hooks';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  /** The route's query, if that is a calculation. */
  link: LinkParams | null;
  read(params: LinkParams, own: Omit<Worksheet, 'draft'>): Worksheet;
  children: ReactNode;
}

function refusalOf(open: () => void): string | undefined {
  try {
    open();
    return undefined;
  } catch (error) {
    if (error instanceof BadLink) {
      return error.message;
    }
    throw error;
  }
}

/** Puts a link's calculation in front of the user's own, or says why it can't. */
export function OpenLink({ link, read, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState<string>();

  // The fields wait for it, so that the last calculation never flashes up as the link's answer.
  const [opening, setOpening] = useState(link !== null);
  useLayoutEffect(() => {
    if (link) {
      setRefusal(refusalOf(() => dispatch(openLink(own => read(link, own)))));
    }
    setOpening(false);
  }, [dispatch, link, read]);

  // Or a reload would undo what the user has changed since. The navigator has to finish mounting first.
  useEffect(() => {
    const timer = link && setTimeout(() => navigation.replaceParams({} as never));
    return () => clearTimeout(timer ?? undefined);
  }, [link, navigation]);

  const dismiss = (): void => setRefusal(undefined);
  return (
    <>
      {!opening && children}
      {refusal && (
        <Sheet
          title="This link can’t be opened"
          onDismiss={dismiss}
          buttons={<Button label="Close" onPress={dismiss} />}
        >
          <Text>{refusal} Your last calculation is unchanged.</Text>
        </Sheet>
      )}
    </>
  );
}
