import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rating } from '../../utils/lawn/spray/verdict';
import { Icon, type IconName } from '../ui/Icon';
import { Text, type Tone } from '../ui/Text';
import { shape, space, useColors } from '../ui/theme';

interface Look {
  word: string;
  icon: IconName;
  tone: Tone;
  ground: 'good' | 'cautionGround' | 'dangerGround' | 'rule';
}

export const RATING_LOOKS: Record<Rating, Look> = {
  good: { word: 'Good', icon: 'check-bold', tone: 'onAction', ground: 'good' },
  marginal: { word: 'Marginal', icon: 'tilde', tone: 'caution', ground: 'cautionGround' },
  poor: { word: 'Poor', icon: 'close', tone: 'danger', ground: 'dangerGround' },
  unknown: { word: 'Unknown', icon: 'help', tone: 'text', ground: 'rule' },
};

export function RatingBadge({ rating }: { rating: Rating }): ReactElement {
  const { word, icon, tone, ground } = RATING_LOOKS[rating];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[ground] }]}>
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="label" tone={tone}>
        {word}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: shape.radius,
  },
});
