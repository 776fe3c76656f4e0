import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { space } from '../ui/theme';

export interface Worded {
  /** `water` only informs, and is never flagged. */
  tone: 'danger' | 'caution' | 'water';
  /** Fits one line of a small phone. */
  flag: string;
  text: string;
  actions?: { label: string; onPress(): void }[];
}

export function worstFirst(notices: readonly Worded[]): Worded[] {
  return (['danger', 'caution', 'water'] as const).flatMap(tone =>
    notices.filter(notice => notice.tone === tone),
  );
}

/** As a line of shared text. */
export function noticeText({ tone, text }: Worded): string {
  return tone === 'water' ? text : `Warning: ${text}`;
}

export function Notices({ notices }: { notices: readonly Worded[] }): ReactNode {
  return worstFirst(notices).map(({ tone, text, actions }, index) => (
    <Notice key={index} tone={tone} text={text}>
      {actions && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} kind="plain" {...action} />
          ))}
        </View>
      )}
    </Notice>
  ));
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
});
