import { formatPercent } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { describeChange } from '../../i18n/rateTexts';
import { useLanguage } from '../../i18n/useLanguage';
import Badge from '../common/Badge';
import { getChangeTone } from './getChangeTone';

type Props = { changePct: number | null };

const PREFIX_BY_TONE = { increase: '▲ ', decrease: '▼ ', neutral: '' };

export default function ChangeBadge({ changePct }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (changePct === null) {
    return null;
  }
  const tone = getChangeTone(changePct);
  return (
    <Badge
      tone={tone}
      text={PREFIX_BY_TONE[tone] + formatPercent(Math.abs(changePct), language)}
      label={describeChange(changePct, t, language)}
    />
  );
}
