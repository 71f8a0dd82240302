import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import Button from '../common/Button';
import StyledText from '../common/StyledText';

type Props = {
  isSearching: boolean;
  isOnline: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  onLoad: () => void;
};

/** Says that older paid requests are not loaded, and offers the next page. */
export default function OlderRequestsFooter({
  isSearching,
  isOnline,
  isLoading,
  hasFailed,
  onLoad,
}: Props) {
  const { t } = useTranslation();
  const notes = [
    isSearching && t('requests.list.olderNotSearched'),
    !isOnline && t('requests.list.olderOffline'),
    isOnline && hasFailed && t('requests.list.olderFailed'),
  ].filter(note => note !== false);

  return (
    <View style={tw`items-center gap-1 px-4 pt-3`}>
      {notes.map(note => (
        <StyledText
          key={note}
          variant="caption"
          color="secondary"
          align="center"
        >
          {note}
        </StyledText>
      ))}
      {isOnline && (
        <Button
          variant="link"
          label={t(
            isSearching
              ? 'requests.list.searchOlder'
              : 'requests.list.loadOlder',
          )}
          isBusy={isLoading}
          onPress={onLoad}
        />
      )}
    </View>
  );
}
