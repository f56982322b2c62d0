import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, textStyles, type TextVariant, useTheme } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      // `flexShrink` makes long text wrap inside a row.
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
