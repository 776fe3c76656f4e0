import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import React, { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFieldInView } from '../../utils/device/useFieldInView';
import { LapsedNotice } from '../ReadOnly';
import { StorageNotices } from '../StorageNotices';
import { IconButton } from './Button';
import { Text } from './Text';
import { shape, space, themedStyles } from './theme';

interface Props {
  title: string;
  /** Buttons at the title's right, in the tone `onEnamel`. */
  actions?: ReactNode;
  /** More of the enamel panel, which scrolls away with the page: the screen's answer. */
  panel?: ReactNode;
  /** Stays under the title while the page scrolls. It must be short. */
  pinned?: ReactNode;
  /** Stays at the bottom: the main button. */
  footer?: ReactNode;
  /** False where the child is a list that scrolls itself. */
  scroll?: boolean;
  children?: ReactNode;
}

/** With less room than this, as under a keyboard, the title scrolls away and leaves the answer pinned alone. */
const CRAMPED_HEIGHT = 440;

function TitleBar({ title, actions }: Pick<Props, 'title' | 'actions'>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  const stacked = useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== key,
  );
  return (
    <View style={[styles.column, styles.titleBar]}>
      {stacked && (
        <IconButton icon="arrow-left" label="Back" tone="onEnamel" onPress={navigation.goBack} />
      )}
      <Text
        variant="title"
        tone="onEnamel"
        role="heading"
        aria-level={1}
        style={[styles.title, !stacked && styles.indent]}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

/** The one wrapper of every screen. It owns the title, safe areas, keyboard and scrolling. */
export function Screen({
  title,
  actions,
  panel,
  pinned,
  footer,
  scroll = true,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const fieldInView = useFieldInView();
  const [cramped, setCramped] = useState(false);
  // A screen that is covered has no height, which says nothing of its room.
  const measure = (height: number): void => setCramped(height > 0 && height < CRAMPED_HEIGHT);
  const titleScrolls = cramped && scroll && Boolean(pinned);
  const titleBar = <TitleBar title={title} actions={actions} />;
  const insets = {
    paddingBottom: aboveTabBar ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    // Android draws edge to edge, so it no longer resizes for the keyboard by itself.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        role="main"
        style={[styles.screen, insets]}
        onLayout={event => measure(event.nativeEvent.layout.height)}
      >
        <View style={[styles.enamel, { paddingTop: top }]}>
          {!titleScrolls && titleBar}
          {pinned && <View style={[styles.column, styles.pinned]}>{pinned}</View>}
        </View>
        {scroll ? (
          <ScrollView {...fieldInView} keyboardShouldPersistTaps="handled" tabIndex={0}>
            {titleScrolls && <View style={styles.enamel}>{titleBar}</View>}
            {panel && (
              <View style={styles.enamel}>
                <View style={[styles.column, styles.panel]}>{panel}</View>
              </View>
            )}
            <View style={[styles.column, styles.page]}>
              <StorageNotices />
              <LapsedNotice />
              {children}
            </View>
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <View style={styles.footer}>
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  enamel: { backgroundColor: colors.enamel },
  column: { width: '100%', maxWidth: shape.column, alignSelf: 'center' },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, paddingVertical: space.xs },
  indent: { marginLeft: space.m },
  pinned: { paddingHorizontal: space.l, paddingBottom: space.s, gap: space.s },
  panel: { paddingHorizontal: space.l, paddingBottom: space.m, gap: space.s },
  page: { padding: space.l, paddingBottom: space.xl, gap: space.l },
  footer: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.surface },
  footerContent: { paddingHorizontal: space.l, paddingVertical: space.s, gap: space.s },
}));
