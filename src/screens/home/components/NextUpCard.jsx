import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CapsLabel, Label } from '../../../components/Label';
import { useNow } from '../../../context/phoneHooks';
import { usePlusActive, useSpeakerName } from '../../../context/storeHooks';
import { nextUp } from '../../../rules/schedule';
import { describeInstant } from '../../../rules/wording';
import { PlayStatus } from '../../components/PlayStatus';
import { PlayButton } from './PlayButton';

export const useNextUp = routines => {
  const plusActive = usePlusActive();
  const { clock } = useNow();
  return useMemo(
    () => nextUp(routines, plusActive, clock),
    [routines, plusActive, clock],
  );
};

export const NextUpCard = ({ routine, at }) => {
  const { t } = useTranslation();
  const now = useNow();
  const [playedId, setPlayedId] = useState(null);
  const speaker = useSpeakerName(routine.speakerId);

  return (
    <View className="rounded-3xl bg-accent p-5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <CapsLabel tone="onAccent">{t('home.nextUp')}</CapsLabel>
          <Label size="header" weight="bold" tone="onAccent">
            {routine.title}
          </Label>
          <Label size="small" weight="medium" tone="onAccent">
            {[describeInstant(at, now), speaker].filter(Boolean).join(' · ')}
          </Label>
        </View>
        <PlayButton
          routine={routine}
          nameKey="home.playNext"
          size={56}
          onPlay={() => setPlayedId(routine.id)}
        />
      </View>
      {/* The routine's own row may be too far below to be seen. */}
      {playedId === routine.id && (
        <PlayStatus routine={routine} className="mt-3" />
      )}
    </View>
  );
};
