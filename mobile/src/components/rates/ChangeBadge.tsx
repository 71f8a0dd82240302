import { formatPercent } from '@morocota/core';
import { describeChange, type TextContext } from '../../i18n/rateTexts';
import Badge from '../common/Badge';
import { getChangeTone } from './getChangeTone';

type Props = { changePct: number | null; context: TextContext };

const PREFIX_BY_TONE = { increase: '▲ ', decrease: '▼ ', neutral: '' };

export default function ChangeBadge({ changePct, context }: Props) {
  if (changePct === null) {
    return null;
  }
  const tone = getChangeTone(changePct);
  return (
    <Badge
      tone={tone}
      text={
        PREFIX_BY_TONE[tone] +
        formatPercent(Math.abs(changePct), context.language)
      }
      label={describeChange(changePct, context)}
    />
  );
}
