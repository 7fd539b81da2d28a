import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Fill } from '../../components/layout/Stack';
import { Logo } from '../../components/Logo';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { useLocale } from '../../locales/LocaleProvider';
import { PAGE_PADDING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export interface SignInFrameProps {
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of each screen before Home: the logo above a centered column that scrolls. */
export function SignInFrame({ onBack, children }: SignInFrameProps): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const isShortWindow = useIsShortWindow();

  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToFocusedInput(() => scrollViewRef.current);

  return (
    <SafeAreaView style={styles.screen}>
      <Fill>
        {onBack && (
          <IconButton icon="arrow-left" label={getText('common.back')} onPress={onBack} style={styles.back} />
        )}
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View style={styles.logo}>
            <Logo size={isShortWindow ? 56 : 72} />
          </View>
          {children}
        </ScrollView>
      </Fill>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  back: { position: 'absolute', top: 8, left: 6, zIndex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: PAGE_PADDING,
  },
  logo: { alignSelf: 'center', marginBottom: -8 },
}));
