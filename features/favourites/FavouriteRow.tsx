import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FavouriteButton } from '@/components/FavouriteButton';
import { Badge, Button, sharedStyles, Text, Touchable } from '@/components/ui';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { spacing } from '@/constants/theme';
import type { SavedFavourite } from '@/domain/savedFavourite';
import { useServices } from '@/hooks/useServices';

interface RowContentProps extends PropsWithChildren {
  favourite: SavedFavourite;
  thumbnail: ReactNode;
  subtitle: string;
}

function RowContent({ favourite, thumbnail, subtitle, children }: RowContentProps) {
  return (
    <>
      <View style={!favourite.is_available && styles.faded}>{thumbnail}</View>
      <View style={styles.text}>
        <Text numberOfLines={2}>{favourite.target.name}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
        <View style={styles.detail}>{children}</View>
      </View>
    </>
  );
}

function UnavailableRow(props: RowContentProps) {
  const { t } = useTranslation();
  const { buyerSession } = useServices();
  const showSaveFeedback = useSaveFeedback();
  const { id, name } = props.favourite.target;
  return (
    <View style={[sharedStyles.splitRow, styles.unavailableRow]}>
      <View accessible style={sharedStyles.splitRowContent}>
        <RowContent {...props}>
          <Badge tone="neutral" label={t('common.noLongerAvailable')} />
        </RowContent>
      </View>
      <Button
        label={t('favourites.remove')}
        accessibilityLabel={t('favourites.unsave', { name })}
        variant="link"
        onPress={() => showSaveFeedback(buyerSession.removeFavourite(id))}
      />
    </View>
  );
}

interface FavouriteRowProps extends RowContentProps {
  /** What the children say, for a screen reader. */
  detailLabel: string;
  onPress: () => void;
}

/** Children go under the subtitle, while the favourite is available. */
export function FavouriteRow({ detailLabel, onPress, ...props }: FavouriteRowProps) {
  const { target, is_available } = props.favourite;
  if (!is_available) return <UnavailableRow {...props} />;
  return (
    <View style={sharedStyles.splitRow}>
      <Touchable
        accessibilityLabel={`${target.name}, ${detailLabel}, ${props.subtitle}`}
        onPress={onPress}
        style={sharedStyles.splitRowContent}
      >
        <RowContent {...props} />
      </Touchable>
      <FavouriteButton target={target} variant="plain" />
    </View>
  );
}

const styles = StyleSheet.create({
  unavailableRow: { gap: spacing.sm, paddingRight: spacing.lg },
  faded: { opacity: 0.4 },
  text: { flex: 1, gap: 2 },
  detail: { alignItems: 'flex-start', marginTop: 2 },
});
