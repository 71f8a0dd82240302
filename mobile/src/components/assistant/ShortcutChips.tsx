import { useTranslation } from 'react-i18next';
import Chip from '../common/Chip';
import HorizontalScroll from '../common/HorizontalScroll';

type Props = { isDisabled: boolean; onSelect: (text: string) => void };

const SHORTCUT_KEYS = ['rates', 'gap', 'draft'] as const;

export default function ShortcutChips({ isDisabled, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <HorizontalScroll>
      {SHORTCUT_KEYS.map(key => {
        const text = t(`assistant.shortcuts.${key}`);
        return (
          <Chip
            key={key}
            label={text}
            disabled={isDisabled}
            onPress={() => onSelect(text)}
          />
        );
      })}
    </HorizontalScroll>
  );
}
