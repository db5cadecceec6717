import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { placeholder, value, onChangeText } = props;
  return (
    <TextField
      {...props}
      aria-label={placeholder}
      icon="search-outline"
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
