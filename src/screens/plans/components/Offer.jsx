import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Announced } from '../../../components/Announced';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, SHADOW } from '../../../components/Card';
import { Hint, Label } from '../../../components/Label';
import { ChoiceMark } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useAppearance } from '../../../context/AppearanceContext';
import { useStores, useStoreState } from '../../../context/StoresContext';
import { t } from '../../../localization/i18n';
import { describePeriod } from '../../../rules/wording';

const priceOf = ({ price, period }) =>
  t([`plans.price.${period}`, 'plans.price.other'], {
    price,
    period: describePeriod(period),
  });

const trialOf = plan => plan.trial && describePeriod(plan.trial);

// The stores require the billed amount to be the most prominent figure.
const PlanCard = ({ plan, checked, onPress }) => {
  const title = t(`plans.${plan.id}`);
  const period = trialOf(plan);
  const extras = [
    period && t('plans.trial', { period }),
    plan.familyShareable && t('plans.family'),
  ].filter(Boolean);

  return (
    <Touchable
      role="radio"
      name={[title, priceOf(plan), ...extras].join(', ')}
      checked={checked}
      onPress={onPress}
      style={SHADOW}
      className={`flex-row items-center gap-3 rounded-2xl border-2 bg-card p-4 ${checked ? 'border-accent' : 'border-transparent'}`}
    >
      <View className="flex-1">
        <Label weight="medium">{title}</Label>
        <Label size="header" weight="bold">
          {priceOf(plan)}
        </Label>
        {extras.map(extra => (
          <Hint key={extra}>{extra}</Hint>
        ))}
      </View>
      <ChoiceMark isRadio checked={checked} />
    </Touchable>
  );
};

const Waiting = ({ text }) => {
  const { colors } = useAppearance();
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Announced className="flex-1">{text}</Announced>
    </Card>
  );
};

export const Offer = () => {
  const { load, purchase } = useStores().plans;
  const status = useStoreState('plans', state => state.status);
  const plans = useStoreState('plans', state => state.plans);
  const [chosenId, setChosenId] = useState(null);
  const chosen = plans.find(({ id }) => id === chosenId) ?? plans[0];

  if (status === 'loading') return <Waiting text={t('plans.loading')} />;
  if (status === 'error' || status === 'unavailable') {
    return (
      <Banner
        tone="error"
        title={t(`plans.${status}.title`)}
        text={t(`plans.${status}.text`)}
        actions={[{ label: t('common.retry'), onPress: load }]}
      />
    );
  }

  const period = trialOf(chosen);
  return (
    <>
      <View role="radiogroup" aria-label={t('plans.title')} className="gap-3">
        {plans.map(plan => (
          <PlanCard
            key={plan.id}
            plan={plan}
            checked={plan === chosen}
            onPress={() => setChosenId(plan.id)}
          />
        ))}
      </View>
      {status === 'purchasing' && <Waiting text={t('plans.purchasing')} />}
      {status === 'pending' && (
        <Banner
          tone="accent"
          icon="snooze"
          isSilent={false}
          title={t('plans.pending.title')}
          text={t('plans.pending.text')}
        />
      )}
      <Button
        label={t('plans.subscribe')}
        disabled={status === 'purchasing'}
        onPress={() => purchase(chosen.id)}
      />
      <Hint className="text-center">
        {t(period ? 'plans.trialRenewal' : 'plans.renewal', {
          period,
          price: priceOf(chosen),
        })}
      </Hint>
    </>
  );
};
