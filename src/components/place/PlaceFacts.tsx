import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseCategory } from '../../domain/places/cuisine';
import type { Place } from '../../domain/places/place';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { categoryArtwork } from '../../theme/illustrations';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Illustration } from '../Illustration';

/** Category, rating and price. A missing value is omitted. */
export function PlaceFacts({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { formatCategory, formatInteger, formatPrice, formatRating } =
    useFormatter();
  const { illustration } = categoryArtwork[parseCategory(place.category)];
  const { priceLevel, priceRange, rating, ratingCount } = place;
  const price = formatPrice(place);

  return (
    <View style={styles.facts}>
      <Fact text={formatCategory(place)}>
        <Illustration name={illustration} size={18} />
      </Fact>
      {rating !== undefined && (
        <Fact
          text={
            formatRating(rating) +
            (ratingCount ? ` (${formatInteger(ratingCount)})` : '')
          }
          spokenText={t(
            ratingCount ? 'place.reviewsLabel' : 'place.ratingLabel',
            { rating: formatRating(rating), count: ratingCount },
          )}
        >
          <Icon name="star" color="star" size={14} />
        </Fact>
      )}
      {price !== undefined && (
        <Fact
          text={price}
          spokenText={
            priceRange ? price : t('place.priceLabel', { level: priceLevel })
          }
        />
      )}
    </View>
  );
}

interface FactProps {
  text: string;
  spokenText?: string;
  /** An icon before the text. */
  children?: ReactNode;
}

function Fact({ text, spokenText, children }: FactProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.fact, { backgroundColor: colors.surface }]}>
      {children}
      <AppText variant="label" aria-label={spokenText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
});
