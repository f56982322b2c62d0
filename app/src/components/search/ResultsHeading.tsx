import { CATEGORY_LABELS } from '@quadside/core/listings';
import type { SearchCriteria } from '@quadside/core/search';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row, Text } from '../ui';
import { SaveSearchButton } from './SaveSearchButton';

interface ResultsHeadingProps {
  criteria: SearchCriteria;
  correctedText: string | null | undefined;
}

/** Says what was searched, after any typo correction, and offers to save that search. */
export function ResultsHeading({ criteria, correctedText }: ResultsHeadingProps) {
  const text = correctedText ?? criteria.text;
  const categoryLabel = criteria.category && CATEGORY_LABELS[criteria.category];
  return (
    <Row style={styles.heading}>
      <Text
        aria-live="polite"
        variant="small"
        color="muted"
        numberOfLines={2}
        style={styles.summary}
      >
        {text ? (
          <>
            {correctedText ? 'Showing results for ' : 'Results for '}
            <Text variant="smallLabel" color={correctedText ? 'accent' : 'text'}>
              {text}
            </Text>
            {categoryLabel && ` in ${categoryLabel}`}
          </>
        ) : (
          <Text variant="label">{categoryLabel ?? 'All categories'}</Text>
        )}
      </Text>
      <SaveSearchButton criteria={{ ...criteria, text }} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: -spacing.sm, paddingLeft: 20, paddingRight: spacing.xs },
  summary: { flex: 1 },
});
