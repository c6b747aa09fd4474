import { maxLength } from '@wayhuddle/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChartBar from 'lucide-react-native/icons/chart-bar-big';
import X from 'lucide-react-native/icons/x';
import type { RefObject } from 'react';
import { Platform, type TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { IconButton } from '../../components/IconButton';
import { BareInput } from '../../components/inputs/BareInput';
import { ErrorText } from '../../components/inputs/ErrorText';
import { Text } from '../../components/Text';
import { sendMessage } from '../../data/messages';
import { setTripPrefs, tripPrefs, useTripPref } from '../../data/tripPrefs';
import { rootNavigation } from '../../navigation/rootNavigation';
import { useAction } from '../../parts/useAction';
import { space, THUMB_SIZE } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { useChat } from './ChatContext';
import { askChatTo } from './chatRequests';
import { Quote } from './message/Quote';

const COUNTER_FROM = maxLength.message * 0.9;
const TOO_LONG = `A message takes at most ${maxLength.message.toLocaleString('en-US')} characters. Shorten it, or send it in parts.`;

/** In a browser, Enter sends, except where it confirms a Korean or Japanese composition (Safari's key code 229). */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  if (Platform.OS !== 'web') return false;
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as Partial<KeyboardEvent>;
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== 229;
}

interface Props {
  input: RefObject<TextInput | null>;
  isActive: boolean;
}

export function Composer({ input, isActive }: Props) {
  const styles = useStyles();
  const { tripId } = useChat();
  const draft = useTripPref(tripId, 'chatDraft');
  const replyToId = useTripPref(tripId, 'chatReplyToId');
  const { length } = draft.trim();
  const isTooLong = length > maxLength.message;
  const canSend = length > 0 && !isTooLong;

  // The text leaves the composer only once it is safely queued, and what was typed meanwhile stays.
  const send = useAction(async () => {
    if (Platform.OS === 'web') input.current?.focus();
    await sendMessage(tripId, { text: draft, replyToId });
    const typed = tripPrefs(tripId).chatDraft;
    const chatDraft = typed.startsWith(draft) ? typed.slice(draft.length) : typed;
    setTripPrefs(tripId, { chatDraft, chatReplyToId: null });
    askChatTo('showEnd', tripId);
  });

  function onKeyPress(event: TextInputKeyPressEvent) {
    if (!isSendKey(event)) return;
    event.preventDefault();
    if (canSend) send.run();
  }

  return (
    <BottomBar raised active={isActive} style={styles.bar}>
      {replyToId && (
        <View style={styles.reply}>
          <View style={styles.fill}>
            <Quote messageId={replyToId} lead="Replying to " />
          </View>
          <IconButton
            icon={X}
            iconSize={20}
            tone="muted"
            label="Cancel reply"
            onPress={() => setTripPrefs(tripId, { chatReplyToId: null })}
          />
        </View>
      )}
      <ErrorText message={isTooLong ? TOO_LONG : send.error} />
      {length >= COUNTER_FROM && (
        <Text variant="small" align="right" tone={isTooLong ? 'danger' : 'muted'}>
          {length}/{maxLength.message}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.box}>
          <BareInput
            ref={input}
            label="Message"
            placeholder="Message"
            multiline
            aria-invalid={isTooLong}
            value={draft}
            onChangeText={(chatDraft) => setTripPrefs(tripId, { chatDraft })}
            onKeyPress={onKeyPress}
            style={styles.input}
          />
          <IconButton
            icon={ChartBar}
            iconSize={20}
            tone="muted"
            label="Start a poll"
            onPress={() => rootNavigation.navigate('PollEditor', { tripId })}
          />
        </View>
        <IconButton
          filled
          icon={ArrowUp}
          iconSize={22}
          label="Send"
          disabled={!canSend}
          onPress={() => send.run()}
        />
      </View>
    </BottomBar>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { gap: space.sm },
  fill: { flex: 1 },
  reply: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: palette.quiet,
  },
  input: {
    flex: 1,
    maxHeight: 154,
    paddingLeft: space.lg,
    paddingTop: 11,
    paddingBottom: 11,
    // A phone's input grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content', lineHeight: 22 } }),
  },
}));
