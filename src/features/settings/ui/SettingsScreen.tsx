import type { ReactElement } from 'react';
import { useSettingsStore } from '../../../entities/settings/store/settingsStore';
import { TEXT_SIZES, THEME_NAMES } from '../../../shared/config/theme';
import { t } from '../../../shared/i18n/translate';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { AppText } from '../../../shared/ui/AppText';
import { Card, TouchableCard } from '../../../shared/ui/Card';
import { DisclosureRow } from '../../../shared/ui/DisclosureRow';
import { Divider } from '../../../shared/ui/Divider';
import { layout } from '../../../shared/ui/layout';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { ScrollScreen } from '../../../shared/ui/ScrollScreen';
import { DeleteDataButton } from './DeleteDataButton';
import { OptionGroup } from './OptionGroup';
import { SpeechRateControl } from './SpeechRateControl';
import { StopDataCard } from './StopDataCard';
import { SwitchRow } from './SwitchRow';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <ScrollScreen>
      <ScreenHeader title={t('settings.title')} />
      <Card>
        <OptionGroup
          title={t('settings.textSize')}
          options={TEXT_SIZES}
          selectedOption={settings.textSize}
          getLabel={(textSize) => t(`settings.textSizes.${textSize}`)}
          onSelect={(textSize) => void updateSettings({ textSize })}
        />
        <OptionGroup
          title={t('settings.theme')}
          options={THEME_NAMES}
          selectedOption={settings.theme}
          getLabel={(theme) => t(`settings.themes.${theme}`)}
          onSelect={(theme) => void updateSettings({ theme })}
        />
      </Card>
      <Card style={layout.tightStack}>
        <SpeechRateControl
          speechRate={settings.speechRate}
          onChange={(speechRate) => void updateSettings({ speechRate })}
        />
        <Divider />
        <SwitchRow
          label={t('settings.haptics')}
          isOn={settings.haptics}
          onChange={(haptics) => void updateSettings({ haptics })}
        />
        <Divider />
        <SwitchRow
          label={t('settings.autoSpeak')}
          isOn={settings.autoSpeakArrivals}
          onChange={(autoSpeakArrivals) => void updateSettings({ autoSpeakArrivals })}
        />
      </Card>
      <StopDataCard />
      <TouchableCard
        spokenLabel={t('settings.about.title')}
        onPress={() => navigation.navigate('About')}
      >
        <DisclosureRow>
          <AppText variant="label" color="primary">
            {t('settings.about.title')}
          </AppText>
        </DisclosureRow>
      </TouchableCard>
      <DeleteDataButton />
    </ScrollScreen>
  );
}
