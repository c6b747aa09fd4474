import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { SearchInput } from '../inputs/SearchInput';
import { List } from '../List';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';
import { pickerRows, type PickerOption, type PinnedGroup } from './pickerRows';
import { Sheet, type SheetProps } from './Sheet';

const MOST_WITHOUT_SEARCH = 10;

export interface PickerProps<Value extends string> {
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  pinned?: PinnedGroup<Value>;
  searchLabel?: string;
}

export function PickerSheet<Value extends string>({
  visible,
  onClose,
  title,
  subtitle,
  onChange,
  ...picker
}: SheetProps & PickerProps<Value>) {
  const long = picker.options.length > MOST_WITHOUT_SEARCH;

  function pick(value: Value) {
    onClose();
    onChange(value);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      layout={long ? 'list' : 'rows'}
    >
      <Options {...picker} long={long} onChange={pick} />
    </Sheet>
  );
}

const keyOf = (row: PickerOption | string) =>
  typeof row === 'string' ? `heading ${row}` : `option ${row.value}`;

function Options<Value extends string>({
  options,
  value,
  onChange,
  pinned,
  searchLabel = 'Search',
  long,
}: PickerProps<Value> & { long: boolean }) {
  const [search, setSearch] = useState('');
  const rows = pickerRows(options, pinned, search);

  const draw = (row: PickerOption<Value> | string) =>
    typeof row === 'string' ? (
      <SectionHeading title={row} style={styles.heading} />
    ) : (
      <ListRow
        role="radio"
        aria-checked={row.value === value}
        title={row.label}
        detail={row.detail}
        leading={row.leading}
        trailing={row.value === value && <Icon icon={Check} />}
        onPress={() => onChange(row.value)}
      />
    );

  if (!long) return rows.map((row) => <Fragment key={keyOf(row)}>{draw(row)}</Fragment>);
  return (
    <>
      <View style={styles.search}>
        <SearchInput label={searchLabel} value={search} onChangeText={setSearch} />
      </View>
      {rows.length === 0 ? (
        <EmptyState icon={Search} title="No matches" hint="Check the spelling, or try a shorter word." />
      ) : (
        <List
          // Each search starts at the top of its results.
          key={search}
          data={rows}
          renderItem={({ item }) => draw(item)}
          keyExtractor={keyOf}
          getItemType={(row) => typeof row}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  heading: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
