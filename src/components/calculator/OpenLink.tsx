import { useNavigation } from '@react-navigation/native';
import React, {
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { LinkParams } from '../../types/routes/calculator';
import { BadLink } from '../../utils/product/linkValues';
import { useAppDispatch } from '../../utils/store/hooks';
import type { AppThunk } from '../../utils/store/store';
import { useAfterPaint } from '../afterPaint';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  params: LinkParams | undefined;
  open(params: LinkParams): AppThunk<void>;
  children: ReactNode;
}

/** Moves a link's values into the fields, or says why it can't. */
export function OpenLink({ params, open, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState<string>();
  const link = params && Object.keys(params).length > 0 ? params : null;

  // The fields wait for it, so that the last calculation never flashes up as the link's answer.
  const [opening, setOpening] = useState(link !== null);
  const opened = useAfterPaint(link, null);
  useLayoutEffect(() => {
    try {
      if (link) {
        dispatch(open(link));
      }
    } catch (error) {
      if (!(error instanceof BadLink)) {
        throw error;
      }
      setRefusal(error.message);
    }
    setOpening(false);
  }, [dispatch, link, open]);

  // Or a reload would undo what the user has changed since.
  useEffect(() => {
    if (opened) {
      navigation.replaceParams({} as never);
    }
  }, [opened, navigation]);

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
