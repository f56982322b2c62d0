import { INDEPENDENCE_DISCLAIMER } from '@quadside/core/legal';
import * as Linking from 'expo-linking';
import {
  Banner,
  Button,
  Card,
  QueryView,
  Screen,
  ScrollBody,
  SkeletonRows,
  StateMessage,
  Text,
  useToast,
} from '../../components/ui';
import { useContact } from '../../hooks/account/useContact';

export function ContactScreen() {
  const { showToast } = useToast();
  const contactQuery = useContact();
  const contactEmail = contactQuery.data?.email;

  function openMailApp() {
    return Linking.openURL(`mailto:${contactEmail}`).catch(() =>
      showToast({
        icon: 'mail-outline',
        tone: 'warning',
        title: 'No mail app is set up',
        message: 'Press and hold the address to copy it.',
      }),
    );
  }

  return (
    <Screen title="Contact us">
      <ScrollBody
        footer={
          contactEmail && (
            <Button icon="mail-outline" label="Write an email" onPress={openMailApp} />
          )
        }
      >
        <StateMessage
          icon="chatbubble-ellipses-outline"
          title="How can we help?"
          message="Ask about your account, an order or your data, or tell us which school to open next."
        />
        <QueryView query={contactQuery} skeleton={<SkeletonRows rowCount={1} />}>
          {({ email }) => (
            <Card>
              <Text selectable variant="heading" color="brand" align="center">
                {email}
              </Text>
            </Card>
          )}
        </QueryView>
        <Banner
          tone="warning"
          icon="warning-outline"
          title="If you're in danger"
          message="Call emergency services or campus security first."
        />
        <Text variant="caption" color="muted" align="center">
          {INDEPENDENCE_DISCLAIMER}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
