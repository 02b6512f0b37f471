import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_MULTILINE_TEXT_LENGTH } from '../../store/domain/limits';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { useInputThemeProps } from '../ui/theme';
import { MAX_BAR_FONT_SCALE, spacing } from '../ui/tokens';
import { useFieldStyles } from './fieldStyles';

interface SearchFieldProps {
  /** Read by screen readers. */
  label?: string;
  placeholder?: string;
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label = 'Search by title, size, customer, client, PO number or quotation number',
  placeholder = 'Name, size, PO or quote no.',
  text,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const themeProps = useInputThemeProps();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, isFocused && fieldStyles.focusedBox]}>
      <View style={styles.icon}>
        <Icon icon={Search} color="textMuted" />
      </View>
      <TextInput
        {...themeProps}
        testID="field-search"
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        // Longer than any searched field, so cutting a huge paste changes no result.
        maxLength={MAX_MULTILINE_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.input, fieldStyles.textInput]}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textMuted"
          testID="action-clearSearch"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: spacing.md } });
