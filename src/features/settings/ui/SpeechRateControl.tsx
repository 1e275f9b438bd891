import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  MAX_SPEECH_RATE,
  MIN_SPEECH_RATE,
  stepSpeechRate,
} from '../../../entities/settings/model/settings';
import { t } from '../../../shared/i18n/translate';
import { usePlayback } from '../../../shared/speech/usePlayback';
import { AppText } from '../../../shared/ui/AppText';
import { IconButton } from '../../../shared/ui/IconButton';
import { layout } from '../../../shared/ui/layout';

interface SpeechRateControlProps {
  speechRate: number;
  onChange: (speechRate: number) => void;
}

export function SpeechRateControl({ speechRate, onChange }: SpeechRateControlProps): ReactElement {
  const playMessage = usePlayback();
  const rate = speechRate.toFixed(1);

  function changeRate(direction: -1 | 1): void {
    const newRate = stepSpeechRate(speechRate, direction);
    onChange(newRate);
    playMessage(t('settings.spoken.sample', { rate: newRate.toFixed(1) }));
  }

  return (
    <View style={layout.spread}>
      <AppText variant="label" aria-label={t('settings.spoken.speechRate', { rate })}>
        {t('settings.speechRate')}
      </AppText>
      <View style={layout.row}>
        <IconButton
          icon="remove"
          spokenLabel={t('settings.slower')}
          disabled={speechRate <= MIN_SPEECH_RATE}
          onPress={() => changeRate(-1)}
        />
        <AppText aria-hidden variant="heading">
          {t('settings.speechRateValue', { rate })}
        </AppText>
        <IconButton
          icon="add"
          spokenLabel={t('settings.faster')}
          disabled={speechRate >= MAX_SPEECH_RATE}
          onPress={() => changeRate(1)}
        />
      </View>
    </View>
  );
}
