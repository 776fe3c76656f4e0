import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KnownSetting, KnownSettings } from '../../utils/lawn/calculator/spreader';
import { useFormat } from '../../utils/store/records/profile';
import { useRemove } from '../form/useRemove';
import { IconButton } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useAttempt } from '../ui/Toast';
import { settingDetail } from './spreaderWords';

function SettingRow({ title, ...known }: KnownSetting & { title: string }): ReactElement {
  const format = useFormat();
  const remove = useRemove();
  const attempt = useAttempt();
  const { saved } = known;
  const forget = (): Promise<boolean> =>
    remove(`setting ${saved.setting}`, settingDetail({ saved, turn: 'leave' }, format), {
      type: 'spreaderSetting',
      data: saved,
    });
  return (
    <ListRow
      title={title}
      detail={settingDetail(known, format)}
      trailing={
        <IconButton
          icon="delete-outline"
          label={`Delete setting ${saved.setting}`}
          onPress={() => attempt(forget)}
        />
      }
    />
  );
}

export function SavedSettings({ match, others, sameGrade }: KnownSettings): ReactNode {
  const rest = [...others, ...sameGrade];
  return (
    (match !== null || rest.length > 0) && (
      <View>
        {sameGrade.length > 0 && (
          <Text variant="small" tone="muted">
            Saved for the same N-P-K. Use one only if it is the product in your hand.
          </Text>
        )}
        {match && <SettingRow title={`Set it to ${match.setting}`} saved={match} turn="leave" />}
        {rest.map(({ saved, turn }) => (
          <SettingRow key={saved.id} title={`Setting ${saved.setting}`} saved={saved} turn={turn} />
        ))}
      </View>
    )
  );
}
