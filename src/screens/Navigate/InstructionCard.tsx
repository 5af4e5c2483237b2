import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BearingView } from '../../components/guidance/BearingView';
import { ManeuverIcon } from '../../components/guidance/ManeuverIcon';
import { Icon } from '../../components/Icon';
import { isCorrection } from '../../domain/guidance/instructions';
import { useFormatter } from '../../hooks/useFormatter';
import type { Heading } from '../../hooks/useHeading';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTheme } from '../../hooks/useTheme';
import {
  formatInstruction,
  type InstructionText,
} from '../../i18n/formatInstruction';
import type { Walk } from '../../store/guidance/guidanceSelectors';
import { radii, spacing } from '../../theme/tokens';
import { getWalkColors } from './walkColors';

interface InstructionCardProps {
  walk: Walk;
  heading: Heading;
}

export function InstructionCard({ walk, heading }: InstructionCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const text = formatInstruction(walk, heading.atFixDeg, t, useFormatter());
  const { action } = walk.instruction;
  const { card, cardFooter } = getWalkColors(walk);

  if (walk.isLastStretch && (action === 'approach' || action === 'route_end')) {
    return <LastStretchTitle text={text} />;
  }

  const icon = <ManeuverIcon action={action} size={isCompact ? 32 : 44} />;
  const isIconABearing = action === 'depart' || isCorrection(walk.instruction);

  return (
    <View accessible style={[styles.card, { backgroundColor: colors[card] }]}>
      <View style={[styles.current, isCompact ? styles.short : styles.tall]}>
        {isIconABearing && walk.routeBearingDeg !== null ? (
          <BearingView bearingDeg={walk.routeBearingDeg} heading={heading}>
            {icon}
          </BearingView>
        ) : (
          icon
        )}
        <View style={styles.text}>
          <AppText
            variant={isCompact ? 'headline' : 'heading'}
            color="onAccent"
            isTabular
          >
            {text.headline}
          </AppText>
          {text.detail !== null && (
            <AppText variant={isCompact ? 'detail' : 'body'} color="onAccent">
              {text.detail}
            </AppText>
          )}
          <StairsNote text={text.stairs} />
        </View>
      </View>
      {text.next !== null && (
        <View
          style={[
            styles.next,
            {
              paddingVertical: isCompact ? spacing.xs : spacing.sm,
              backgroundColor: colors[cardFooter],
            },
          ]}
        >
          <AppText variant="label" color="onAccent" isTabular>
            {text.next}
          </AppText>
        </View>
      )}
    </View>
  );
}

function LastStretchTitle({ text }: { text: InstructionText }) {
  return (
    <View accessible style={[styles.title, !useIsCompact() && styles.tall]}>
      <AppText variant="title" color="onAccent" isCentered>
        {text.headline}
      </AppText>
      <AppText color="onAccent" isCentered isTabular>
        {text.detail}
      </AppText>
      <StairsNote text={text.stairs} />
    </View>
  );
}

function StairsNote({ text }: { text: string | null }) {
  return (
    text !== null && (
      <View style={styles.stairs}>
        <Icon name="stairs" color="onAccent" size={14} />
        <AppText variant="label" color="onAccent">
          {text}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: 'hidden' },
  current: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  short: { minHeight: 58 },
  tall: { minHeight: 76 },
  text: { flex: 1 },
  next: { paddingHorizontal: spacing.lg },
  title: { alignItems: 'center', justifyContent: 'flex-end' },
  stairs: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
