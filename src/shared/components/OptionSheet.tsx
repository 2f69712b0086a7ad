import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { matchesSearch } from '@/lib/search';

import type { Option, OptionValue } from './option';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { VirtualList } from './VirtualList';

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  multiple?: boolean;
  searchLabel?: string;
  onPressOption: (value: Value) => void;
  onClose: () => void;
  renderFooter?: (matchingValues: Value[]) => ReactNode;
}

/** The searchable list behind `Select` and `MultiSelect`. */
export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  selectedValues,
  multiple,
  searchLabel,
  onPressOption,
  onClose,
  renderFooter,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ label, description }) =>
    matchesSearch(`${label} ${description ?? ''}`, searchText),
  );
  return (
    <Sheet
      title={title}
      scroll={false}
      onClose={onClose}
      footer={renderFooter?.(matches.map((option) => option.value))}
    >
      <SearchField
        label={searchLabel ?? t('actions.search')}
        value={searchText}
        onChange={setSearchText}
      />
      {matches.length === 0 ? (
        <Text muted>{t(options.length === 0 ? 'select.noOptions' : 'select.noMatches')}</Text>
      ) : (
        <View role={multiple ? 'group' : 'menu'} style={styles.list}>
          <VirtualList
            // Remounting scrolls to the first match.
            key={searchText}
            data={matches}
            extraData={selectedValues}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => (
              <OptionRow
                option={item}
                role={multiple ? 'checkbox' : 'menuitem'}
                selected={selectedValues.includes(item.value)}
                onPress={() => onPressOption(item.value)}
              />
            )}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
