import type { MemberProfile } from '@quadside/core/reviews';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ProfileCard } from '../../components/reviews/ProfileCard';
import { RatingSummary } from '../../components/reviews/RatingSummary';
import { ReviewContent } from '../../components/reviews/ReviewContent';
import { SafetyButton } from '../../components/safety/SafetyButton';
import { ListingGrid } from '../../components/search/ListingGrid';
import {
  Card,
  CardStackSkeleton,
  Column,
  PagedList,
  QueryView,
  Screen,
  SegmentedControl,
  StateMessage,
} from '../../components/ui';
import { useMemberProfile, useMemberReviews } from '../../hooks/reviews/useMemberProfile';
import { useMemberListings } from '../../hooks/search/useMemberListings';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const SECTIONS = ['reviews', 'listings'] as const;
type Section = (typeof SECTIONS)[number];

const SECTION_LABELS = { reviews: 'Reviews', listings: 'Listings' };

export function MemberProfileScreen({ navigation, route }: ScreenProps<'MemberProfile'>) {
  const { memberId } = route.params;
  const isOwnProfile = useAccount().id === memberId;
  const profileQuery = useMemberProfile(memberId);
  const otherMember = isOwnProfile ? undefined : profileQuery.data;

  return (
    <Screen
      title="Profile"
      subtitle={isOwnProfile ? 'How others see you' : undefined}
      headerAction={
        otherMember && (
          <SafetyButton
            icon="ellipsis-horizontal"
            target={{ type: 'user', id: memberId }}
            member={otherMember}
            onBlocked={navigation.popToTop}
          />
        )
      }
    >
      <QueryView query={profileQuery} skeleton={<CardStackSkeleton heights={[186, 48, 128]} />}>
        {(profile) => <ProfileSections profile={profile} />}
      </QueryView>
    </Screen>
  );
}

function ProfileSections({ profile }: { profile: MemberProfile }) {
  const [section, setSection] = useState<Section>('reviews');
  const reviews = useMemberReviews(profile.id);
  const listings = useMemberListings(profile.id);

  const header = (
    <Column gap="md" style={styles.header}>
      <ProfileCard profile={profile} />
      <SegmentedControl<Section>
        options={SECTIONS}
        labels={SECTION_LABELS}
        value={section}
        onChange={setSection}
      />
      {section === 'reviews' && profile.ratingCount > 0 && <RatingSummary profile={profile} />}
    </Column>
  );

  if (section === 'listings') {
    return (
      <ListingGrid
        query={listings}
        header={header}
        emptyState={
          <StateMessage
            icon="pricetags-outline"
            title="Nothing listed right now"
            message="Items for sale or rent show up here."
          />
        }
      />
    );
  }
  return (
    <PagedList
      query={reviews}
      header={header}
      renderItem={(review) => (
        <Card>
          <ReviewContent review={review} />
        </Card>
      )}
      emptyState={
        <StateMessage
          icon="star-outline"
          title="No reviews yet"
          message="Only someone who has completed a trade can leave one."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.lg } });
