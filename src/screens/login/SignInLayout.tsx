import type { ReactElement } from 'react';
import { Column } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { SignInFrame, type SignInFrameProps } from './SignInFrame';

interface SignInLayoutProps extends SignInFrameProps {
  title: string;
  subtitle: string;
}

export function SignInLayout({ title, subtitle, onBack, children }: SignInLayoutProps): ReactElement {
  return (
    <SignInFrame onBack={onBack}>
      <Column gap={4}>
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {subtitle}
        </Text>
      </Column>
      {children}
    </SignInFrame>
  );
}
