import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/requestError';
import { createStyles, radius, spacing, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  trailing?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'brand',
  icon = 'information-circle-outline',
  trailing,
}: BannerProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      gap="sm"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} />
      <Column grow>
        <Text variant="smallLabel" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="small" color={tone}>
            {message}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

/** Shows the message of a failed request. Renders nothing when `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? (
    <Banner tone="danger" icon="alert-circle-outline" title={getErrorMessage(error)} />
  ) : null;
}

/** A full-width connectivity notice below a header. */
export function ConnectionBar({ label }: { label: string }) {
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={useStyles().bar}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="smallLabel" color="warning">
        {label}
      </Text>
    </Row>
  );
}

/** Renders only while the device is offline. `detail` says what that means on this screen. */
export function OfflineBar({ detail = 'Showing what was saved' }: { detail?: string }) {
  return useIsOnline() ? null : <ConnectionBar label={`Offline · ${detail}`} />;
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  bar: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.warningTint,
  },
}));
