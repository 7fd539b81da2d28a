import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column } from '../../components/layout/Stack';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { PAGE_PADDING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

interface SignInLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function SignInLayout({ title, subtitle, children }: SignInLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Column gap={4} style={styles.heading}>
          <Logo size={72} />
          <Text role="heading" variant="display" align="center" style={styles.title}>
            {title}
          </Text>
          <Text color="secondaryText" align="center">
            {subtitle}
          </Text>
        </Column>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: PAGE_PADDING,
  },
  heading: { alignItems: 'center' },
  title: { marginTop: 8 },
}));
