import React, { type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { shape, space, themedStyles } from './theme';

interface Props {
  title: string;
  onDismiss(): void;
  /** Stays under the title while the rest scrolls. */
  pinned?: ReactNode;
  buttons: ReactNode;
  children: ReactNode;
}

/** A dialog; render it only while it is open. The platform's modal keeps the focus inside it. */
export function Sheet({ title, onDismiss, pinned, buttons, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {/* A browser's first focus lands here, and not on the scrolling body. */}
        <View tabIndex={-1} style={styles.fill}>
          <Dialog visible dismissable={false} style={styles.sheet}>
            <Dialog.Title>{title}</Dialog.Title>
            {pinned && <View style={styles.pinned}>{pinned}</View>}
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            <View style={styles.buttons}>{buttons}</View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  sheet: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    maxHeight: '86%',
    borderRadius: shape.radius,
    backgroundColor: colors.surface,
  },
  pinned: { paddingHorizontal: space.xl, paddingBottom: space.s, marginTop: -space.m },
  content: { gap: space.m, paddingHorizontal: space.xl },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.s,
    padding: space.l,
  },
}));
