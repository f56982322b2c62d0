import { MONEY_LINE_KINDS, type MoneyLineKind } from '@quadside/core/payments';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MONEY_LINE_APPEARANCE, MoneyLineCard } from '../../components/payments/MoneyLineCard';
import { MoneyOverview } from '../../components/payments/MoneyOverview';
import {
  Column,
  FilterChips,
  PagedList,
  QueryView,
  Screen,
  StateMessage,
} from '../../components/ui';
import { CardStackSkeleton } from '../../components/ui/CardStackSkeleton';
import { useMoneyLines, useMoneySummary } from '../../hooks/payments/useMoney';
import { useBrowseAction } from '../../navigation/useBrowseAction';
import { spacing } from '../../theme';

export function MoneyScreen() {
  const browseAction = useBrowseAction();
  const [kind, setKind] = useState<MoneyLineKind>();
  const summaryQuery = useMoneySummary();
  const lines = useMoneyLines(kind);

  function refetchAll() {
    void summaryQuery.refetch();
    return lines.refetch();
  }

  const emptyState = (
    <StateMessage
      icon="wallet-outline"
      title={kind ? 'Nothing of this kind' : 'No money has moved yet'}
      message="Every payment, refund and payout shows up here, with its order."
      action={kind ? { label: 'Show everything', onPress: () => setKind(undefined) } : browseAction}
    />
  );

  const filters = (
    <FilterChips<MoneyLineKind | undefined>
      options={[undefined, ...MONEY_LINE_KINDS]}
      getLabel={(option) => (option ? MONEY_LINE_APPEARANCE[option].label : 'All')}
      value={kind}
      onChange={setKind}
    />
  );

  return (
    <Screen title="Money">
      <QueryView query={summaryQuery} skeleton={<CardStackSkeleton heights={[200, 44, 76, 76]} />}>
        {(summary) => (
          <PagedList
            query={{ ...lines, refetch: refetchAll }}
            header={
              <Column gap="md">
                <View style={styles.overview}>
                  <MoneyOverview summary={summary} />
                </View>
                {filters}
              </Column>
            }
            renderItem={(line) => <MoneyLineCard line={line} />}
            emptyState={emptyState}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: spacing.lg },
});
