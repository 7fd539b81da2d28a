import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Fill, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { useIdentity } from '../../hooks/useIdentity';
import { useLocale } from '../../locales/LocaleProvider';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

/** Shows a message as a customer's phone would. */
export function MessagePreview({ title, body }: { title: string; body: string }): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const { storeName } = useIdentity();

  return (
    <Row accessible gap={12} style={styles.banner}>
      <Avatar name={storeName} shape="square" size={38} />
      <Fill>
        <Text
          variant="caption"
          color="mutedText"
          numberOfLines={1}
        >{`${storeName} · ${getText('pushMessages.now')}`}</Text>
        <Text weight="bold" color={title ? 'text' : 'mutedText'}>
          {title || getText('pushMessages.previewTitle')}
        </Text>
        <Text color={body ? 'text' : 'mutedText'}>{body || getText('pushMessages.previewBody')}</Text>
      </Fill>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    alignItems: 'flex-start',
    padding: 12,
    borderRadius: radii.largeCard,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
