import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { PanelText } from '../ui/PanelText';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { shape, space, themedStyles } from '../ui/theme';
import { Notices, type Worded } from './Notices';

/** One line for the first warning, which opens the full text of all of them. */
export function WarningFlag({ notices }: { notices: readonly Worded[] }): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { tone, flag } = notices[0]!;
  const close = (): void => setOpen(false);
  return (
    <View role={tone === 'danger' ? 'alert' : undefined}>
      <Tappable testID="flag" onPress={() => setOpen(true)} style={styles.target}>
        <View style={[styles.flag, styles[tone]]}>
          <Icon name={tone === 'danger' ? 'alert-octagon' : 'alert'} tone={tone} size={18} />
          <PanelText variant="label" tone="text" style={styles.words}>
            {flag}
          </PanelText>
          <PanelText variant="label" tone={tone}>
            {notices.length > 1 ? ` +${notices.length - 1}` : ''}
          </PanelText>
          <Icon name="chevron-right" tone={tone} size={18} />
        </View>
      </Tappable>
      {open && (
        <Sheet
          title="Before you start"
          onDismiss={close}
          buttons={<Button label="Close" onPress={close} />}
        >
          <Notices notices={notices} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  // The target reaches into the panel's own padding, so that it costs the fields less.
  target: { marginBottom: -space.s - 2, marginTop: -2, paddingVertical: space.s },
  flag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.s,
    paddingRight: space.xs,
    paddingVertical: 5,
    borderRadius: shape.radius,
  },
  words: { flex: 1 },
  danger: { backgroundColor: colors.dangerGround },
  caution: { backgroundColor: colors.cautionGround },
  water: { backgroundColor: colors.waterGround },
}));
