import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, fonts, radius, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface SearchFieldProps extends TextInputProps {
  /** Also the accessible label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** For example, the filter button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchField({ trailing, ...inputProps }: SearchFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row style={styles.container}>
      <Icon name="search-outline" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.4}
        placeholderTextColor={colors.muted}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
  },
}));
