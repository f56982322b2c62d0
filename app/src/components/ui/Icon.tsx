import Ionicons from '@expo/vector-icons/Ionicons';
import { type ColorName, type Tone, useTheme } from '../../theme';
import { Column } from './Layout';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons are decorative. The control that contains one carries the accessible label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ name, tone = 'brand', size = 40, isRound }: IconTileProps) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };
  return (
    <Column
      align="center"
      justify="center"
      style={[shape, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </Column>
  );
}
