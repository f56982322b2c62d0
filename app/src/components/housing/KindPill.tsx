import { HOUSING_KIND_LABELS, type HousingKind } from '@quadside/core/housing';
import type { Tone } from '../../theme';
import { Pill } from '../ui';

const KIND_TONES: Record<HousingKind, Tone> = {
  sublet: 'brand',
  lease_takeover: 'accent',
  roommate: 'good',
};

export function KindPill({ kind }: { kind: HousingKind }) {
  return <Pill label={HOUSING_KIND_LABELS[kind]} tone={KIND_TONES[kind]} />;
}
