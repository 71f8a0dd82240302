import type { ComponentProps } from 'react';
import TextField from '../common/TextField';
import { maskPhoneText } from './maskText';

type Props = ComponentProps<typeof TextField> & {
  onChangeText: (text: string) => void;
};

export default function PhoneField({ onChangeText, ...fieldProps }: Props) {
  return (
    <TextField
      inputMode="tel"
      placeholder="0414-123-4567"
      autoCorrect={false}
      onChangeText={text => onChangeText(maskPhoneText(text))}
      {...fieldProps}
    />
  );
}
