import { REQUEST_FILTERS, type RequestFilter } from '@morocota/core';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import RoundButton from '../common/RoundButton';
import TextField from '../common/TextField';
import UnderlineTabs from '../common/UnderlineTabs';

type Props = {
  filter: RequestFilter;
  /** Null while the search field is closed. */
  query: string | null;
  canSearch: boolean;
  onChangeFilter: (filter: RequestFilter) => void;
  onChangeQuery: (query: string | null) => void;
};

export default function FilterBar({
  filter,
  query,
  canSearch,
  onChangeFilter,
  onChangeQuery,
}: Props) {
  const { t } = useTranslation();
  const tabs = REQUEST_FILTERS.map(value => ({
    value,
    label: t(`requests.list.filter.${value}`),
  }));

  return (
    <View>
      {query !== null && (
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1`}>
            <TextField
              isLabelHidden
              autoFocus
              label={t('requests.list.search')}
              placeholder={t('requests.list.searchPlaceholder')}
              autoCorrect={false}
              returnKeyType="search"
              value={query}
              onChangeText={onChangeQuery}
            />
          </View>
          <RoundButton
            icon={X}
            label={t('requests.list.closeSearch')}
            onPress={() => onChangeQuery(null)}
          />
        </View>
      )}
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <UnderlineTabs tabs={tabs} value={filter} onChange={onChangeFilter} />
        </View>
        {query === null && canSearch && (
          <RoundButton
            icon={Search}
            label={t('requests.list.search')}
            onPress={() => onChangeQuery('')}
          />
        )}
      </View>
    </View>
  );
}
