import React, { useEffect, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { shape, space, themedStyles } from '../../components/ui/theme';
import type { TreePhoto } from '../../types/records/tree';
import { formatDay } from '../../utils/base/dates';
import { readPhoto } from '../../utils/device/files';
import { useAccountId } from '../../utils/store/session/selectors';

export function Photo({
  photo: { storagePath, caption, takenOn },
}: {
  photo: TreePhoto;
}): ReactElement {
  const styles = useStyles();
  const accountId = useAccountId()!;
  const [held, setHeld] = useState<{ jpeg: string | null; failure?: string }>();
  useEffect(() => {
    readPhoto(accountId, storagePath).then(
      jpeg => setHeld({ jpeg }),
      (error: Error) => setHeld({ jpeg: null, failure: `It can’t be read. ${error.message}` }),
    );
  }, [accountId, storagePath]);
  return held?.jpeg ? (
    <Image
      aria-label={caption ?? `Photo of ${formatDay(takenOn)}`}
      resizeMode="contain"
      source={{ uri: `data:image/jpeg;base64,${held.jpeg}` }}
      style={styles.frame}
    />
  ) : (
    <View style={[styles.frame, styles.placeholder]}>
      {held && <Icon name="image-off" tone="muted" size={32} />}
      {held && (
        <Text variant="small" tone="muted" style={styles.words}>
          {held.failure ??
            'This photo isn’t on this device. A backup from the device that took it brings it here.'}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    width: '100%',
    minHeight: 220,
    borderRadius: shape.radius,
    backgroundColor: colors.surface,
  },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: space.s, padding: space.l },
  words: { textAlign: 'center' },
}));
