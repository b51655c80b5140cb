import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactNode {
  const { label, value, onChangeText } = props;
  return (
    <Field
      role="searchbox"
      icon="magnify"
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear text"
            tone="textSecondary"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
