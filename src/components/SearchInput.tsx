import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';

import { t } from '@/i18n';
import { TextField, type TextFieldProps } from './TextField';
import { ToolbarButton } from './ToolbarButton';

interface SearchInputProps extends Pick<
  TextFieldProps,
  'autoFocus' | 'onFocus' | 'onSubmitEditing'
> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput(props: SearchInputProps) {
  return (
    <TextField
      {...props}
      label={props.placeholder}
      isLabelHidden
      role="searchbox"
      icon={Search}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={64}
      trailing={
        props.value !== '' && (
          <ToolbarButton
            isPlain
            icon={CircleX}
            label={t('common.clearText')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
