import React, { useState, type ReactElement, type ReactNode } from 'react';
import { Button, Modal, StyleSheet, Text, View } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { Taken } from '../../types/photo';
import { shrinkToJpeg } from './shrink';

type Finish = (taken: Taken | Promise<Taken>) => void;

function Viewfinder({ finish }: { finish: Finish }): ReactElement {
  const device = useCameraDevice('back');
  const output = usePhotoOutput();
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState(false);
  const cancel = (): void => finish({ kind: 'cancelled' });
  const capture = async (): Promise<Taken> => {
    const photo = await output.capturePhoto({}, {});
    try {
      // This applies the camera's orientation.
      return { kind: 'photo', jpeg: await shrinkToJpeg(await photo.toImageAsync()) };
    } finally {
      photo.dispose();
    }
  };
  const shoot = (): void => {
    setBusy(true);
    const taken = capture();
    // The camera has to stay open until it is done.
    taken.then(finish, () => finish(taken));
  };
  return (
    <Modal onRequestClose={cancel}>
      <View style={styles.dark}>
        {device && (
          <Camera
            style={StyleSheet.absoluteFill}
            device={device}
            outputs={[output]}
            isActive
            onError={() => setFailed(true)}
          />
        )}
        {failed && (
          <Text role="alert" style={styles.problem}>
            The camera isn’t working. Another app may be using it.
          </Text>
        )}
        <View style={styles.buttons}>
          <Button title="Cancel" onPress={cancel} />
          <Button title="Take the photo" disabled={!device || busy} onPress={shoot} />
        </View>
      </View>
    </Modal>
  );
}

/** Render `viewfinder` somewhere; it fills the screen while `take` is waiting. */
export function useCamera(): { take(): Promise<Taken>; viewfinder: ReactNode } {
  const { hasPermission, requestPermission } = useCameraPermission();
  const [waiting, setWaiting] = useState<{ resolve: Finish }>();
  const finish: Finish = taken => {
    setWaiting(undefined);
    waiting?.resolve(taken);
  };
  return {
    take: async () =>
      hasPermission || (await requestPermission())
        ? new Promise<Taken>(resolve => setWaiting({ resolve }))
        : { kind: 'denied' },
    viewfinder: waiting && <Viewfinder finish={finish} />,
  };
}

const styles = StyleSheet.create({
  dark: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'black' },
  problem: {
    padding: 16,
    color: 'white',
    fontSize: 16,
    textAlign: 'center',
    backgroundColor: 'black',
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    padding: 16,
    paddingBottom: 56,
    backgroundColor: 'black',
  },
});
