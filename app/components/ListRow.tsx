import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Omit<TappableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A string is shown as a muted value. A row that can be pressed must hold no button of its own. */
  trailing?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  chevron,
  destructive,
  style,
  ...props
}: Props) {
  const tone = destructive ? 'danger' : 'text';
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text tone={tone}>{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {typeof trailing === 'string' ? (
        <Text tone="muted" align="right" style={styles.value}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {chevron && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </>
  );
  return props.onPress || props.onLongPress ? (
    <Tappable feedback="fill" {...props} style={[styles.row, style]}>
      {content}
    </Tappable>
  ) : (
    <View testID={props.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  value: { maxWidth: '50%' },
});
