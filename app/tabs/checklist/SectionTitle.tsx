import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SectionHeading } from '../../components/SectionHeading';
import { space } from '../../theme/metrics';
import type { OpenSheet } from './openSheet';

interface Props {
  name: string;
  done: number;
  total: number;
  openSheet: (sheet: OpenSheet) => void;
}

export const SectionTitle = memo(function SectionTitle({ name, done, total, openSheet }: Props) {
  return (
    <View testID="checklist-section" style={styles.row}>
      <SectionHeading
        title={name}
        trailing={total > 0 ? `${done}/${total}` : undefined}
        style={styles.heading}
      />
      <IconButton
        icon={Ellipsis}
        iconSize={18}
        tone="muted"
        label={`Options for section ${name}`}
        onPress={() => openSheet({ type: 'section', sectionName: name })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: space.xs },
  heading: { flex: 1, alignItems: 'center', paddingTop: space.sm },
});
