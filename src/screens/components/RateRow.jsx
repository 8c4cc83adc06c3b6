import { useTranslation } from 'react-i18next';
import { SliderRow } from '../../components/SliderRow';
import { RATE } from '../../constants/limits';

const STEPS_PER_UNIT = 20;
const toStep = rate => Math.round(rate * STEPS_PER_UNIT);

const wordFor = rate => {
  if (rate === RATE.normal) return 'normal';
  return rate < RATE.normal ? 'slower' : 'faster';
};

export const RateRow = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <SliderRow
      name={t('voice.rate')}
      text={t(`voice.${wordFor(value)}`)}
      value={toStep(value)}
      min={toStep(RATE.slowest)}
      max={toStep(RATE.fastest)}
      onChange={step => onChange(step / STEPS_PER_UNIT)}
    />
  );
};
