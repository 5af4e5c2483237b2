import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  getTurnSide,
  type Instruction,
  type InstructionAction,
} from '../../domain/guidance/instructions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTheme } from '../../hooks/useTheme';
import { formatInstruction } from '../../i18n/formatInstruction';
import type { Walk } from '../../store/guidance/guidanceSelectors';
import { radii, spacing } from '../../theme/tokens';
import { ManeuverIcon } from './ManeuverIcon';

interface CardContent {
  action: InstructionAction;
  headline: string;
  detail: string | null;
  nextAction?: InstructionAction | null;
}

export function InstructionCard({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const isCompact = useIsCompact();

  function getContent(): CardContent {
    if (walk.isAtRouteEnd) {
      return {
        action: 'destination',
        headline: t('navigate.insideTitle'),
        detail: t('navigate.insideDetail'),
      };
    }
    if (walk.isLocating) {
      return {
        action: 'destination',
        headline: t('navigate.locatingTitle'),
        detail: t('navigate.followArrow'),
      };
    }
    const { instruction } = walk;
    return {
      ...instruction,
      headline: formatInstruction(instruction, t, formatter),
      detail: shortenDetail(instruction),
    };
  }

  const { action, headline, detail, nextAction } = getContent();
  useAnnouncement(walk.isAtRouteEnd ? headline : null);

  return (
    <View style={[styles.card, { backgroundColor: colors.buttonBackground }]}>
      <View accessible style={[styles.current, !isCompact && styles.tall]}>
        <ManeuverIcon action={action} size={isCompact ? 32 : 44} />
        <View style={styles.text}>
          <AppText
            variant={isCompact ? 'headline' : 'heading'}
            color="onAccent"
            isTabular
          >
            {headline}
          </AppText>
          {detail !== null && (
            <AppText variant={isCompact ? 'detail' : 'body'} color="onAccent">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {nextAction && (
        <View style={[styles.next, { backgroundColor: colors.buttonShade }]}>
          <AppText variant="label" color="onAccent">
            {t(`nextInstructions.${nextAction}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** "Turn left onto Market Street" becomes "onto Market Street" below a headline that names the turn. */
function shortenDetail({ action, detail }: Instruction): string | null {
  return detail && getTurnSide(action)
    ? detail.replace(/^\w+ (left|right) (?=(onto|at|toward) )/, '')
    : detail;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: 'hidden' },
  current: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tall: { minHeight: 82 },
  text: { flex: 1 },
  next: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
