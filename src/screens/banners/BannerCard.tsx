import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Stack';
import { MoveButtons } from '../../components/MoveButtons';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useLocale } from '../../locales/LocaleProvider';
import { useIsAdmin } from '../../queries/adminAccess';
import type { Banner } from '../../services/api/schema';
import { selectCategories, selectProduct } from '../../store/catalog/selectors';
import type { RootState } from '../../store/createAppStore';
import { useAppSelector } from '../../store/hooks';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { BannerImage } from './BannerImage';

interface BannerCardProps {
  banner: Banner;
  index: number;
  bannerCount: number;
  isMoveDisabled: boolean;
  onMove: (toIndex: number) => void;
}

function selectTargetName(state: RootState, { targetType, target }: Banner): string | undefined {
  if (targetType === 'product') return selectProduct(state, Number(target))?.name;
  if (targetType === 'category') return selectCategories(state).find(({ id }) => id === Number(target))?.name;
  return target.replace('https://', '');
}

export function BannerCard({
  banner,
  index,
  bannerCount,
  isMoveDisabled,
  onMove,
}: BannerCardProps): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const isAdmin = useIsAdmin();
  const resolveMediaUrl = useMediaUrl();
  const targetName =
    useAppSelector((state) => selectTargetName(state, banner)) ?? getText('ordering.missing');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={getText('banners.open', { name: targetName })}
        onPress={() => navigation.navigate('BannerEditor', { bannerId: banner.id })}
      >
        <BannerImage uri={resolveMediaUrl(banner.imageSrc)} />
        <Column gap={2} style={[styles.caption, isAdmin && styles.besideButtons]}>
          <Text variant="item" numberOfLines={1}>
            {targetName}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
          >{`${getText(`banners.targetTypes.${banner.targetType}`)} · ${getText(`banners.placementSummary.${banner.placement}`)}`}</Text>
        </Column>
      </Touchable>
      {isAdmin && (
        <View style={styles.buttons}>
          <MoveButtons
            itemName={targetName}
            index={index}
            itemCount={bannerCount}
            isDisabled={isMoveDisabled}
            onMove={(_fromIndex, toIndex) => onMove(toIndex)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, borderRadius: radii.largeCard },
  caption: { padding: 8, paddingBottom: 4 },
  besideButtons: { paddingRight: 2 * MIN_TOUCH_SIZE },
  buttons: { position: 'absolute', right: 6, bottom: 8 },
});
