import type { MemberSummary } from '@quadside/core/accounts';
import { fonts, useTheme } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { Column, Text } from '../ui';

interface AvatarProps {
  member: Pick<MemberSummary, 'displayName' | 'photo'>;
  size?: number;
}

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  // Spreading splits by code point, so an emoji or astral letter stays whole.
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ member, size = 44 }: AvatarProps) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (member.photo) return <PhotoImage photo={member.photo} size="thumbnail" style={shape} />;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[shape, { backgroundColor: colors.avatarFill }]}
    >
      <Text
        color="onFill"
        allowFontScaling={false}
        style={{ fontFamily: fonts.bold, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(member.displayName)}
      </Text>
    </Column>
  );
}
