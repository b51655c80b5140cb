import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ActionRow } from '@/components/Rows';
import { useAction } from '@/hooks/useAction';

export function PolicyLink({ url }: { url: string }): ReactNode {
  const opening = useAction(() => Linking.openURL(url));
  return (
    <ActionRow
      icon="open-in-new"
      title="Privacy policy"
      help={url}
      onPress={opening.mutate}
    />
  );
}
