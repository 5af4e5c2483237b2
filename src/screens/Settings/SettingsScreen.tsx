import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { Card } from '../../components/Card';
import { InfoRow, RowDivider } from '../../components/InfoRow';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { APPEARANCES, DISTANCE_UNITS } from '../../domain/settings';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useProblemReport } from '../../hooks/useProblemReport';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import {
  selectPlanStatus,
  selectUser,
} from '../../store/account/accountSelectors';
import { selectSettings, settingsChanged } from '../../store/settingsSlice';
import { selectBlockedPlaces } from '../../store/visits/verdictsSlice';
import { clearVisitData } from '../../store/visits/visitsThunks';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const user = useAppSelector(selectUser);
  const planStatus = useAppSelector(selectPlanStatus);
  const blockedCount = useAppSelector(selectBlockedPlaces).length;
  const shareProblemReport = useProblemReport();
  const confirmClearData = useConfirmation(
    'clearData',
    () => void dispatch(clearVisitData()),
  );

  return (
    <Screen edges={['top']} title={t('screens.Settings')}>
      <Card>
        <InfoRow
          icon={user ? 'user' : 'crown'}
          title={user ? user.email : t('settings.premiumTitle')}
          detail={
            user
              ? t(`premium.status.${planStatus}`)
              : t('settings.premiumDetail')
          }
          trailingIcon="forward"
          onPress={() => navigation.navigate('Premium')}
        />
      </Card>
      <SegmentedControl
        title={t('settings.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearances.${value}`),
        }))}
        selectedValue={settings.appearance}
        onChange={appearance => dispatch(settingsChanged({ appearance }))}
      />
      <SegmentedControl
        title={t('settings.units')}
        options={DISTANCE_UNITS.map(value => ({
          value,
          label: t(`settings.unitNames.${value}`),
        }))}
        selectedValue={settings.units}
        onChange={units => dispatch(settingsChanged({ units }))}
      />
      <Card>
        <InfoRow
          icon="haptics"
          title={t('settings.haptics')}
          detail={t('settings.hapticsDetail')}
        >
          <Switch
            accessibilityLabel={t('settings.haptics')}
            value={settings.haptics}
            onValueChange={haptics =>
              void dispatch(settingsChanged({ haptics }))
            }
            trackColor={{ false: colors.border, true: colors.buttonBackground }}
            thumbColor={colors.onAccent}
          />
        </InfoRow>
        <RowDivider />
        <InfoRow
          icon="ban"
          title={t('screens.BlockedPlaces')}
          detail={
            blockedCount > 0
              ? t('settings.blockedCount', { count: blockedCount })
              : t('settings.noneBlocked')
          }
          trailingIcon="forward"
          onPress={() => navigation.navigate('BlockedPlaces')}
        />
      </Card>
      <Card>
        <InfoRow
          icon="report"
          title={t('settings.reportProblem')}
          detail={t('settings.reportProblemDetail')}
          trailingIcon="share"
          onPress={shareProblemReport}
        />
        <RowDivider />
        <InfoRow
          icon="info"
          title={t('screens.About')}
          detail={t('settings.aboutDetail')}
          trailingIcon="forward"
          onPress={() => navigation.navigate('About')}
        />
        <RowDivider />
        <InfoRow
          icon="trash"
          title={t('settings.clearData')}
          detail={t('settings.clearDataDetail')}
          isDestructive
          onPress={confirmClearData}
        />
      </Card>
    </Screen>
  );
}
