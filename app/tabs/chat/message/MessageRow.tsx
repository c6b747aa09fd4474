import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Avatar } from '../../../components/Avatar';
import { space } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';
import { useChat } from '../ChatContext';
import type { ChatRow } from '../list/chatRows';
import { Bubble } from './Bubble';
import { DayDivider, UnreadDivider } from './Dividers';
import { FailedActions } from './FailedActions';
import { MessageChips } from './MessageChips';

const AVATAR = 28;

interface Props extends ChatRow {
  /** The message that a search, a pin or a quote led to. */
  isSought: boolean;
}

const isUnchanged = (before: Props, after: Props) =>
  (Object.keys(after) as (keyof Props)[]).every((name) => shallow(before[name], after[name]));

export const MessageRow = memo(function MessageRow({ isSought, ...row }: Props) {
  const styles = useStyles();
  const { message, day, isFirstUnread, startsRun, endsRun, delivery, marks, plans } = row;
  const { name, hue, isMe } = useChat().people.get(message.senderId);
  const side = isMe ? styles.mine : styles.theirs;
  return (
    <>
      {day && <DayDivider day={day} />}
      {isFirstUnread && <UnreadDivider />}
      <View
        testID="message"
        aria-current={isSought || undefined}
        style={[styles.row, startsRun && styles.apart, isSought && styles.sought]}
      >
        <View style={[styles.line, side]}>
          {!isMe && endsRun && (
            <View style={styles.avatar}>
              <Avatar name={name} hue={hue} size={AVATAR} />
            </View>
          )}
          <Bubble {...row} />
        </View>
        {marks.length + plans.length > 0 && <MessageChips {...row} style={[styles.extras, side]} />}
        {delivery === 'failed' && <FailedActions message={message} style={[styles.extras, side]} />}
      </View>
    </>
  );
}, isUnchanged);

const useStyles = themedStyles((palette) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: 2 },
  apart: { marginTop: space.xs },
  sought: { backgroundColor: palette.warningFill },
  line: { flexDirection: 'row' },
  extras: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  mine: { justifyContent: 'flex-end', paddingLeft: '16%' },
  theirs: { paddingLeft: AVATAR + space.sm, paddingRight: '8%' },
  avatar: { position: 'absolute', left: 0, bottom: 0 },
}));
