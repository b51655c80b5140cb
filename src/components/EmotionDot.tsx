import type { ReactNode } from 'react';
import { View } from 'react-native';
import { lookOf, radius } from '@/theme';

export function EmotionDot({
  emotionId,
  diameter = 10,
}: {
  emotionId: string;
  diameter?: number;
}): ReactNode {
  const backgroundColor = lookOf(emotionId).color;
  return (
    <View
      style={{
        width: diameter,
        height: diameter,
        borderRadius: radius.pill,
        backgroundColor,
      }}
    />
  );
}
