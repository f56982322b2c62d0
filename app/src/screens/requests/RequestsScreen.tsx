import {
  REQUEST_SCOPES,
  REQUEST_TITLE_MAX_LENGTH,
  type RequestScope,
} from '@quadside/core/requests';
import { useState } from 'react';
import { RequestCard } from '../../components/requests/RequestCard';
import {
  FilterChips,
  PagedList,
  PostButton,
  SearchField,
  StateMessage,
  TabScreen,
} from '../../components/ui';
import { useRequests } from '../../hooks/requests/useRequests';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const SCOPE_LABELS: Record<RequestScope, string> = { open: 'All requests', mine: 'My requests' };
const EMPTY_TITLES: Record<RequestScope, string> = {
  open: 'No open requests',
  mine: "You haven't asked for anything",
};

export function RequestsScreen() {
  const navigation = useAppNavigation();
  const [scope, setScope] = useState<RequestScope>('open');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const requests = useRequests(scope, searchText);
  const openForm = () => navigation.navigate('RequestForm', {});

  return (
    <TabScreen
      title="Requests"
      overline="What students are looking for"
      headerAction={<PostButton onPress={openForm} />}
      headerContent={
        <SearchField
          placeholder="Search requests"
          maxLength={REQUEST_TITLE_MAX_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
    >
      <PagedList
        query={requests}
        scrollResetKey={searchText}
        renderItem={(request) => <RequestCard request={request} />}
        header={
          <FilterChips<RequestScope>
            options={REQUEST_SCOPES}
            getLabel={(option) => SCOPE_LABELS[option]}
            value={scope}
            onChange={setScope}
          />
        }
        emptyState={
          <StateMessage
            icon={searchText ? 'search-outline' : 'megaphone-outline'}
            title={searchText ? 'No requests match' : EMPTY_TITLES[scope]}
            message="Can't find something? Ask, and students who have it will message you."
            action={{ label: 'Post a request', onPress: openForm }}
          />
        }
      />
    </TabScreen>
  );
}
