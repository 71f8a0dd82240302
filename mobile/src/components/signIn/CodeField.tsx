import { applyCodeInput, LOGIN_CODE_LENGTH } from '@morocota/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { tw } from '../../theme';
import FieldError from '../common/FieldError';
import { getFieldStyle, INPUT_APPEARANCE } from '../common/fieldStyle';
import StyledText from '../common/StyledText';

type Props = {
  code: string;
  onChange: (code: string) => void;
  error: string | null;
};

const DIGIT_INDEXES = Array.from(
  { length: LOGIN_CODE_LENGTH },
  (_, index) => index,
);

// iOS sends no touches at opacity 0, and Android offers no Paste with
// caretHidden. The 1 px text makes any tap put the caret at the end.
const INVISIBLE_INPUT_STYLE = [
  tw`absolute inset-0 text-[1px]`,
  { color: 'transparent', opacity: 0.02 },
];

/** One input over six boxes, so that paste and autofill insert the whole code. */
export default function CodeField({ code, onChange, error }: Props) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, LOGIN_CODE_LENGTH - 1);

  return (
    <View style={tw`gap-2.5`}>
      <View>
        <View aria-hidden style={tw`flex-row gap-2`}>
          {DIGIT_INDEXES.map(index => (
            <View
              key={index}
              style={[
                getFieldStyle(
                  isFocused && index === activeIndex,
                  error !== null,
                ),
                tw`min-h-15 flex-1 items-center justify-center px-0`,
              ]}
            >
              <StyledText variant="title">{code[index]}</StyledText>
            </View>
          ))}
        </View>
        <TextInput
          {...INPUT_APPEARANCE}
          autoFocus
          aria-label={t('signIn.code')}
          autoComplete="one-time-code"
          importantForAutofill="yes"
          inputMode="numeric"
          value={code}
          onChangeText={text => onChange(applyCodeInput(code, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={INVISIBLE_INPUT_STYLE}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
