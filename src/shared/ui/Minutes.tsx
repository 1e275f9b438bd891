import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../config/theme';
import { t } from '../i18n/translate';
import { AppText } from './AppText';

interface MinutesProps {
  minutes: number;
  isApproximate?: boolean;
}

/** A large number of minutes with its small unit. */
export function Minutes({ minutes, isApproximate = false }: MinutesProps): ReactElement {
  return (
    <View style={styles.row}>
      {isApproximate && (
        <AppText variant="secondary" color="textSecondary">
          {t('common.about')}
        </AppText>
      )}
      <AppText variant="minutes">{minutes}</AppText>
      <AppText variant="secondaryBold">{t('common.minuteUnit')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.tiny },
});
