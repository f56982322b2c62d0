import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: LayoutProps) {
  const layout = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ align = 'center', wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
