import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildAccount } from '../../../../test/app/builders';
import { stubChatBackend } from '../../../../test/app/chatBackend';
import { pressButton, pressElement } from '../../../../test/app/interactions';
import { endSession } from '../../redux/sessionThunks';
import { chatApi } from '../../services/api/chatApi';
import { RequestError } from '../../services/requestError';

const NOT_FOUND_BODY = { code: 'not_found', message: "This conversation isn't available." };
const REFUSAL = { ok: false, status: 404, error: NOT_FOUND_BODY };

// FlatList renders in batches on a timer, which must fire inside act().
jest.useFakeTimers();
jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

async function sendTexts(...texts: string[]) {
  for (const text of texts) {
    await fireEventAsync.changeText(screen.getByLabelText('Message'), text);
    await pressButton('Send');
  }
}

describe('outbox', () => {
  it('Acceptance check 10: Offline chat', async () => {
    const backend = stubChatBackend();
    const app = await backend.startApp({ isConnected: false });
    await sendTexts('Is this still available?');
    expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
    expect(screen.getByText('Queued')).toBeOnTheScreen();

    await app.connectSocket();
    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(screen.queryByText('Queued')).not.toBeOnTheScreen();
    expect(backend.listBodies()).toEqual(['Is this still available?']);
  });

  it('sends each queued message once, in order, after a lost acknowledgement and a restart', async () => {
    const backend = stubChatBackend();
    const app = await backend.startApp({ isConnected: false });
    await sendTexts('ok', 'ok', '5pm');
    app.socket.emitWithAck.mockImplementation(async (name, payload) => {
      await app.acknowledgeEvent(name, payload);
      return new Promise(() => {});
    });
    await app.connectSocket();
    await screen.unmountAsync();
    for (const body of ['Great', 'See you']) backend.addMessage({ body });

    await backend.startApp();
    await waitFor(() =>
      expect(backend.listBodies()).toEqual(['ok', 'Great', 'See you', 'ok', '5pm']),
    );
    await waitFor(() => expect(screen.queryAllByText(/^(Queued|Sending)$/)).toHaveLength(0));
    const bubbles = screen.getAllByText(/^(ok|5pm|Great|See you)$/).reverse();
    expect(bubbles.map((bubble) => bubble.props.children)).toEqual(backend.listBodies());
  });

  it('defers later messages while it retries one that timed out', async () => {
    const backend = stubChatBackend();
    const app = await backend.startApp();
    app.socket.emitWithAck.mockRejectedValueOnce(new Error('operation has timed out'));
    await sendTexts('First', 'Second');
    await waitFor(() => expect(backend.listBodies()).toEqual(['First', 'Second']));
  });

  it('marks a refused message as not sent, and sends the rest of the queue', async () => {
    const backend = stubChatBackend();
    const app = await backend.startApp({ isConnected: false });
    await sendTexts('First', 'Second');
    app.socket.emitWithAck.mockResolvedValueOnce(REFUSAL);
    await app.connectSocket();
    expect(await screen.findByText(/^Not sent\./)).toBeOnTheScreen();
    await waitFor(() => expect(backend.listBodies()).toEqual(['Second']));
  });

  it('keeps showing a refused message when a block has hidden the thread', async () => {
    const app = await stubChatBackend().startApp({ isConnected: false });
    await sendTexts('Hello?');
    app.socket.emitWithAck.mockResolvedValue(REFUSAL);
    jest.mocked(chatApi.getThread).mockRejectedValue(new RequestError(404, NOT_FOUND_BODY));
    await app.connectSocket();
    await waitFor(() => expect(screen.queryAllByLabelText('Message')).toHaveLength(0));
    expect(screen.getByText(/^Not sent\./)).toBeOnTheScreen();
  });

  it('sends a refused message again on request', async () => {
    const backend = stubChatBackend();
    const app = await backend.startApp();
    app.socket.emitWithAck.mockResolvedValueOnce(REFUSAL);
    await sendTexts('Hello');
    await pressButton('Try again');
    await waitFor(() => expect(backend.listBodies()).toEqual(['Hello']));
  });

  it("neither keeps, shows nor sends a signed-out member's queue", async () => {
    const backend = stubChatBackend();
    const { store } = await backend.startApp({ isConnected: false });
    await sendTexts('Private');
    await act(() => store.dispatch(endSession()));
    expect(screen.queryByText('Private')).not.toBeOnTheScreen();
    const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedPairs)).not.toContain('Private');
    await screen.unmountAsync();

    await backend.startApp({ account: buildAccount() });
    await sendTexts('Second member');
    await waitFor(() => expect(backend.listBodies()).toEqual(['Second member']));
  });

  it('sends the queue after an expired session is renewed', async () => {
    const backend = stubChatBackend();
    const { store } = await backend.startApp({ isConnected: false });
    await sendTexts('On my way');
    await act(() => store.dispatch(endSession({ keepDrafts: true })));
    await screen.unmountAsync();

    await backend.startApp();
    await waitFor(() => expect(backend.listBodies()).toEqual(['On my way']));
  });

  it('restores unsent text after a restart', async () => {
    const backend = stubChatBackend();
    await backend.startApp();
    await fireEventAsync.changeText(screen.getByLabelText('Message'), 'Half a thou');
    await screen.unmountAsync();
    await backend.startApp();
    expect(await screen.findByDisplayValue('Half a thou')).toBeOnTheScreen();
  });

  it('keeps a message that is too long in the composer, and says why', async () => {
    await stubChatBackend().startApp();
    await fireEventAsync.changeText(screen.getByLabelText('Message'), 'a'.repeat(2001));
    expect(screen.getByLabelText('Send')).toBeDisabled();
    expect(screen.getByText('Use 2000 characters or fewer.')).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  it('fetches the messages that a gap in the sequence reveals', async () => {
    const backend = stubChatBackend();
    backend.addMessage({ body: 'First' });
    const app = await backend.startApp();
    await screen.findByText('First');
    backend.addMessage({ body: 'Missed' });
    await app.emitServerEvent('message.new', backend.addMessage({ body: 'Third' }));
    expect(await screen.findByText('Missed')).toBeOnTheScreen();
  });

  it('marks a message as read when it arrives', async () => {
    const backend = stubChatBackend();
    const app = await backend.startApp();
    await app.emitServerEvent('message.new', backend.addMessage({ body: 'Hi' }));
    const readMark = { threadId: backend.thread.id, sequence: 1 };
    await waitFor(() => expect(app.socket.emitWithAck).toHaveBeenCalledWith('read.mark', readMark));
  });

  it('divides days at midnight on campus', async () => {
    const backend = stubChatBackend();
    backend.addMessage({ body: 'Late', sentAt: '2025-03-06T04:59:00.000Z' });
    backend.addMessage({ body: 'Early', sentAt: '2025-03-06T05:00:00.000Z' });
    await backend.startApp();
    expect(await screen.findByText('Wed 5 March')).toBeOnTheScreen();
    expect(screen.getByText('Thu 6 March')).toBeOnTheScreen();
  });

  it('labels a message that an account deletion erased', async () => {
    const backend = stubChatBackend();
    backend.addMessage({ kind: 'photo', body: '' });
    await backend.startApp();
    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  it('offers to report a message on a long press', async () => {
    const backend = stubChatBackend();
    backend.addMessage({ body: 'Send me a gift card' });
    await backend.startApp();
    await fireEventAsync(await screen.findByText('Send me a gift card'), 'longPress');
    expect(await screen.findByText('Report message')).toBeOnTheScreen();
  });
});

describe('offers and meet-ups', () => {
  const makeOffer = jest.spyOn(chatApi, 'makeOffer');

  async function submitOffer(text: string) {
    await stubChatBackend().startApp();
    await pressButton('Make offer');
    await fireEventAsync.changeText(screen.getByLabelText('Your offer'), text);
    await pressButton('Send offer');
  }

  it('sends an offer typed with a decimal comma as cents', async () => {
    makeOffer.mockResolvedValue(undefined);
    await submitOffer('$32,50');
    expect(makeOffer).toHaveBeenCalledWith(
      expect.objectContaining({ body: { amountCents: 3250 } }),
    );
  });

  it('explains an offer above the asking price', async () => {
    await submitOffer('45');
    expect(
      await screen.findByText("An offer can't be more than the $40 asking price."),
    ).toBeOnTheScreen();
  });

  it('keeps the amount when the offer is refused', async () => {
    const message = 'This item is no longer available.';
    makeOffer.mockRejectedValue(new RequestError(409, { code: 'offers_closed', message }));
    await submitOffer('30');
    await screen.findByText(message);
    expect(screen.getByLabelText('Your offer')).toHaveDisplayValue('30');
  });

  it('reads the time of a meet-up in the campus time zone', async () => {
    const proposeMeetup = jest.spyOn(chatApi, 'proposeMeetup').mockResolvedValue(undefined);
    jest.setSystemTime(new Date('2027-03-13T17:00:00Z'));
    await stubChatBackend({ isOwner: true }).startApp();
    await pressButton('Meet up');
    await pressElement(screen.getByLabelText(/^Day:/));
    await fireEventAsync.changeText(screen.getByLabelText('Pick a date'), '2027-03-14');
    await pressButton('Suggest meet-up');
    // The default time is 2 pm, and daylight saving time starts on 14 March.
    const body = { startsAt: '2027-03-14T18:00:00.000Z', spot: 'Main library' };
    expect(proposeMeetup).toHaveBeenCalledWith(expect.objectContaining({ body }));
  });
});
